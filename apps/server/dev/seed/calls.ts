import { randomUUID } from 'node:crypto';
import { applyHangUp, applySignal } from '../../src/features/calls/call-rules';
import { startCall } from '../../src/features/calls/start-call';
import { updateCall } from '../../src/features/calls/update-call';
import { MINUTES_PER_DAY, type Seeder } from './seeder';

const SIGNAL = { generation: 1, sdp: 'v=0', candidates: [] };

/** Alex talked to Irina yesterday, and missed her call today. */
export async function seedCalls({ context, time, userIds }: Seeder): Promise<void> {
  const alex = { userId: userIds.alex, sessionId: randomUUID() };
  const irina = { userId: userIds.irina, sessionId: randomUUID() };

  time.minutesAgo = MINUTES_PER_DAY;
  const answeredCall = await startCall(context, alex, { clientId: randomUUID(), calleeId: irina.userId });
  for (const party of [alex, irina]) {
    await updateCall(context, answeredCall, (call, now) => applySignal(call, party, SIGNAL, now));
  }
  time.minutesAgo -= 1.3;
  await updateCall(context, answeredCall, (call, now) => applyHangUp(call, irina, false, now));

  time.minutesAgo = 55;
  const missedCall = await startCall(context, irina, { clientId: randomUUID(), calleeId: alex.userId });
  time.minutesAgo -= 1;
  await updateCall(context, missedCall);
}
