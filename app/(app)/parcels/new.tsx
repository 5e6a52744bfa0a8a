export { ParcelFormScreen as default } from '@/components/parcels/parcel-form-screen';
