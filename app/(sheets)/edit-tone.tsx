export { EditToneSheet as default } from '@/src/components/tones/EditToneSheet';
