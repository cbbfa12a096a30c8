export { CarrierSheet as default } from '@/src/components/binaural/CarrierSheet';
