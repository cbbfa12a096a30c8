export { NoteNamingSheet as default } from '@/src/components/tuner/NoteNamingSheet';
