export { StreakScreen as default } from '@/src/components/streak/StreakScreen';
