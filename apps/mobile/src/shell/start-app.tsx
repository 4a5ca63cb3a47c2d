import { registerRootComponent } from 'expo';
import { App } from './App';
import { createAppServices } from './app-services';
import type { AppDependencies } from '../platform/app-dependencies';

export function startApp(dependencies: AppDependencies): void {
  const services = createAppServices(dependencies);
  registerRootComponent(() => <App services={services} routeContext={require.context('../app')} />);
}
