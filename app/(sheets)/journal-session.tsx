export { SessionLinkSheet as default } from '@/src/components/journal/SessionLinkSheet';
