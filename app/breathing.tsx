export { BreathingScreen as default } from '@/src/components/breathing/BreathingScreen';
