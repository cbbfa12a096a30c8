export { SuspendedMembersScreen as default } from '@/src/components/admin/SuspendedMembersScreen';
