export { VolumeSheet as default } from '@/src/components/playback/VolumeSheet';
