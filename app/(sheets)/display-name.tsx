export { DisplayNameSheet as default } from '@/src/components/account/DisplayNameSheet';
