export { BassStringsSheet as default } from '@/src/components/tuner/BassStringsSheet';
