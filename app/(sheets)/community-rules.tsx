export { RulesSheet as default } from '@/src/components/community/RulesSheet';
