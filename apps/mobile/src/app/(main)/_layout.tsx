export { MainLayout as default } from '../../shell/MainLayout';
export { RecoveryScreen as ErrorBoundary } from '../../shell/RecoveryScreen';

// A screen that a link opens has the chat list below it.
export const unstable_settings = { anchor: 'index' };
