export { ReferencePitchSheet as default } from '@/src/components/tuner/ReferencePitchSheet';
