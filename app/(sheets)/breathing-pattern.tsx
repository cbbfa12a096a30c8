export { PatternSheet as default } from '@/src/components/breathing/PatternSheet';
