import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';
import { type AppServices, ServicesContext } from './app-services';

interface AppProps {
  services: AppServices;
  /** The modules of src/app. */
  routeContext: ComponentProps<typeof ExpoRoot>['context'];
}

export function App({ services, routeContext }: AppProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={services.store}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <ExpoRoot context={routeContext} />
          </KeyboardProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
