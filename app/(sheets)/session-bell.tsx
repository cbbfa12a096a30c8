export { BellSheet as default } from '@/src/components/session/BellSheet';
