import { Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useDeferredInvite } from '../features/auth/use-deferred-invite';
import { CallHost } from '../features/calls/CallHost';
import { useSelectedTheme } from '../features/settings/appearance/use-selected-theme';
import { t } from '../i18n/translate';
import { useSubjectValue } from '../store/use-observable';
import { ThemeContext } from '../ui/theme';
import { useServices } from './app-services';
import { getNavigationTheme } from './navigation-theme';
import { RecoveryScreen } from './RecoveryScreen';

export function RootLayout(): ReactNode {
  const { sessionManager, showToast } = useServices();
  const isSignedIn = useSubjectValue(sessionManager.client) !== null;
  useDeferredInvite(isSignedIn);
  const theme = useSelectedTheme();

  useEffect(() => {
    const subscription = sessionManager.sessionRevoked.subscribe(() =>
      showToast(t('auth.sessionRevoked'), 'error'),
    );
    return () => subscription.unsubscribe();
  }, [sessionManager, showToast]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <CallHost>
        <NavigationThemeProvider value={getNavigationTheme(theme)}>
          <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={RecoveryScreen}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(main)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="(auth)/sign-in" />
              <Stack.Screen name="(auth)/sign-up" />
              <Stack.Screen name="(auth)/request-code" />
              <Stack.Screen name="(auth)/code-sign-in" />
              <Stack.Screen name="(auth)/reset-password" />
            </Stack.Protected>
          </Stack>
        </NavigationThemeProvider>
      </CallHost>
    </ThemeContext>
  );
}
