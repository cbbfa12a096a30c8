export { SpectrumScreen as default } from '@/src/components/spectrum/SpectrumScreen';
