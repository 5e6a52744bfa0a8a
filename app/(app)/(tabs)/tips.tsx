export { TipsScreen as default } from '@/components/tips/tips-screen';
