import { useServices } from '../../shell/app-services';
import { runOutsideCall } from './run-outside-call';

export function useRunOutsideCall(): (runAction: () => void) => void {
  const services = useServices();
  return (runAction) => runOutsideCall(services, runAction);
}
