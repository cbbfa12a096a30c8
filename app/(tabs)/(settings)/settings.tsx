export { AppSettingsScreen as default } from '@/src/components/settings/AppSettingsScreen';
