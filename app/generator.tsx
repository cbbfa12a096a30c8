export { GeneratorScreen as default } from '@/src/components/generator/GeneratorScreen';
