export { SessionSoundSheet as default } from '@/src/components/session/SessionSoundSheet';
