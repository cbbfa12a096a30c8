export { WaterfallScreen as default } from '@/src/components/waterfall/WaterfallScreen';
