export { AnalyzerScreen as default } from '@/src/components/analyzer/AnalyzerScreen';
