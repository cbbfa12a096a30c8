export { ToneLinkSheet as default } from '@/src/components/journal/ToneLinkSheet';
