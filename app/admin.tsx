export { AdminScreen as default } from '@/src/components/admin/AdminScreen';
