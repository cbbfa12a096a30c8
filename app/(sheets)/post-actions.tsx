export { PostActionsSheet as default } from '@/src/components/community/PostActionsSheet';
