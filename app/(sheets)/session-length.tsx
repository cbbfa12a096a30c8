export { SessionLengthSheet as default } from '@/src/components/session/SessionLengthSheet';
