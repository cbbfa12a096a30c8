export { BlockedMembersScreen as default } from '@/src/components/account/BlockedMembersScreen';
