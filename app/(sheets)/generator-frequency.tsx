export { GeneratorFrequencySheet as default } from '@/src/components/generator/GeneratorFrequencySheet';
