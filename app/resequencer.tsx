export { ResequencerScreen as default } from '@/src/components/resequencer/ResequencerScreen';
