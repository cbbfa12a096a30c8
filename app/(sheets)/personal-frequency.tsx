export { PersonalFrequencySheet as default } from '@/src/components/resequencer/PersonalFrequencySheet';
