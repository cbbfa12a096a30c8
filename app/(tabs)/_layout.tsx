export { AppTabs as default } from '@/src/components/layout/AppTabs';
