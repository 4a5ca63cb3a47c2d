export { RecoveryScreen as ErrorBoundary } from '../shell/RecoveryScreen';
export { RootLayout as default } from '../shell/RootLayout';
