export { BinauralScreen as default } from '@/src/components/binaural/BinauralScreen';
