export { CycleCountSheet as default } from '@/src/components/breathing/CycleCountSheet';
