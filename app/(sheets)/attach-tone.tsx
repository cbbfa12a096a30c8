export { AttachToneSheet as default } from '@/src/components/community/compose/AttachToneSheet';
