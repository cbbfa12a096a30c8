export { JournalScreen as default } from '@/src/components/journal/JournalScreen';
