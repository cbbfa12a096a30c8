export { TuningSheet as default } from '@/src/components/tuner/TuningSheet';
