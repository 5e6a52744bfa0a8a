export { OfficesScreen as default } from '@/components/offices/offices-screen';
