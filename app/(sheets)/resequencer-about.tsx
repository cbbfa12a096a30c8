export { ResequencerAboutSheet as default } from '@/src/components/resequencer/ResequencerAboutSheet';
