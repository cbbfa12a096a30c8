export { FadeSheet as default } from '@/src/components/session/FadeSheet';
