export { SaveToneSheet as default } from '@/src/components/tones/SaveToneSheet';
