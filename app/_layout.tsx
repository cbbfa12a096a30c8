export { ErrorScreen as ErrorBoundary } from '@/src/components/layout/ErrorScreen';
export { RootStack as default } from '@/src/components/layout/RootStack';

/** Puts the tabs under a screen that is opened by a link, so that it can go back. */
export const unstable_settings = { anchor: '(tabs)' };
