export { TimerScreen as default } from '@/src/components/session/TimerScreen';
