import { pressButton } from './app';

export const FINISH_CALL_TEXT = 'Finish your call first.';

/** Alice calls Bob, and returns to her screen while the call rings. */
export async function startMinimisedCall({ services, bob }) {
  services.calls.startCall(bob.account);
  await pressButton('Minimise call');
}
