export { ResourcesScreen as default } from '@/components/resources/resources-screen';
