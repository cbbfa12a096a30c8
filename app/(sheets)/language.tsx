export { LanguageSheet as default } from '@/src/components/settings/LanguageSheet';
