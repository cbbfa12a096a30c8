export { CommunityScreen as default } from '@/src/components/community/CommunityScreen';
