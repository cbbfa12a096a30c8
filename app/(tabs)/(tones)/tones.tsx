export { ToneLibraryScreen as default } from '@/src/components/tones/ToneLibraryScreen';
