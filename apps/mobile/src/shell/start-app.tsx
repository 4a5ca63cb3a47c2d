import { registerRootComponent } from 'expo';
import type { AppDependencies } from '../platform/app-dependencies';
import { App } from './App';
import { createAppServices } from './app-services';

export function startApp(dependencies: AppDependencies): void {
  const services = createAppServices(dependencies);
  registerRootComponent(() => <App services={services} routeContext={require.context('../app')} />);
}
