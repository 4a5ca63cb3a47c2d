import { filter, firstValueFrom, switchMap, timeout } from 'rxjs';
import { CallManager } from '../../src';
import { FakeCallTransport, FakeSystemCallUi } from './fake-calls';
import type { TestDevice } from './test-device';

/** Runs a CallManager on the current client of a device that has no screens. */
export function enableCalls(device: TestDevice) {
  const transport = new FakeCallTransport();
  const systemUi = new FakeSystemCallUi();
  const manager = new CallManager({ ...device.client, callTransport: transport, systemCallUi: systemUi });
  return {
    device,
    transport,
    systemUi,
    manager,
    get session() {
      return manager.currentCall.value;
    },
    /** Resolves to the status of the current call once it has that phase. */
    async waitForPhase(phase: string) {
      const views = manager.currentCall.pipe(
        filter(Boolean),
        switchMap((session) => session.view),
      );
      return (
        await firstValueFrom(
          views.pipe(
            filter((view) => view.status.phase === phase),
            timeout(15_000),
          ),
        )
      ).status;
    },
  };
}
