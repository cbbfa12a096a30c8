export { ComposeScreen as default } from '@/src/components/community/compose/ComposeScreen';
