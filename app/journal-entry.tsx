export { EntryScreen as default } from '@/src/components/journal/EntryScreen';
