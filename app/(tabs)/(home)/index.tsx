export { HomeTab as default } from '@/src/components/home/HomeTab';
