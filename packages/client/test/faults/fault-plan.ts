import { setTimeout as sleep } from 'node:timers/promises';
import { PART_SIZE_BYTES } from '@messenger/server/src/features/media/parts';
import fc from 'fast-check';

/** Each function resolves when the fault has ended. The clients may still be recovering from it. */
export const faultInjectors = {
  killServer: ({ deployment, nodeIndex }) => deployment.killAndRestartNode(nodeIndex),

  crashPostgres: ({ deployment }) => deployment.crashAndRestartPostgres(),

  killRedis: ({ deployment }) => deployment.killAndRestartRedis(),

  killClients: ({ devices }) => Promise.all(devices.map((device) => device.killAndRestartClient())),

  cutConnections({ devices }) {
    for (const { proxy } of devices) proxy.cutConnections();
  },

  async stallConnections({ devices, durationMs }) {
    for (const { proxy } of devices) proxy.setStalledDirections(['toServer', 'toClient']);
    await sleep(durationMs);
    for (const { proxy } of devices) proxy.setStalledDirections([]);
  },

  /** The server stores what it receives, and the client has to send it again. */
  async dropResponses({ devices, durationMs }) {
    for (const { proxy } of devices) proxy.setStalledDirections(['toClient']);
    await sleep(durationMs);
    for (const { proxy } of devices) {
      proxy.cutConnections();
      proxy.setStalledDirections([]);
    }
  },
};

/** Returns one round per fault. Every kind of fault occurs once before any kind occurs again. */
export function createFaultPlan({ seed, faultCount, nodeCount, deviceCount }) {
  const sampleOptions = { seed, numRuns: faultCount, unbiased: true };
  const allNames = Object.keys(faultInjectors);
  const faultNames = fc
    .sample(fc.shuffledSubarray(allNames, { minLength: allNames.length }), sampleOptions)
    .flat();
  const roundArbitrary = fc.record({
    nodeIndex: fc.nat(nodeCount - 1),
    deviceIndexes: fc.uniqueArray(fc.nat(deviceCount - 1), { minLength: 1, maxLength: deviceCount - 1 }),
    durationMs: fc.integer({ min: 200, max: 2000 }),
    // Below MAX_BLOCKING_UPLOAD_BYTES, above which later messages may pass the file.
    fileSizeBytes: fc.integer({ min: 1, max: 1.5 * PART_SIZE_BYTES }),
  });
  return fc
    .sample(roundArbitrary, sampleOptions)
    .map((round, index) => ({ ...round, faultName: faultNames[index] }));
}
