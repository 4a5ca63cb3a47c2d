import { expect, type Page } from '@playwright/test';
import { pressButton, startChat } from './fixtures';

/** Keeps the page's latest RTCPeerConnection in window.peerConnection, and overrides its configuration. */
function observePeerConnections(page: Page, overrides: RTCConfiguration) {
  return page.evaluate((overrides) => {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super({ ...configuration, ...overrides });
        window.peerConnection = this;
      }

      setConfiguration(configuration) {
        super.setConfiguration({ ...configuration, ...overrides });
      }
    };
  }, overrides);
}

export function readCallStats(page: Page) {
  return page.evaluate(async () => {
    const report = await window.peerConnection.getStats();
    const findStats = (type) => [...report.values()].find((stats) => stats.type === type);
    const candidatePair = report.get(findStats('transport')?.selectedCandidatePairId);
    return {
      audioEnergy: findStats('inbound-rtp')?.totalAudioEnergy ?? 0,
      localCandidate: report.get(candidatePair?.localCandidateId),
    };
  });
}

/** Waits until page has decoded another beep from the peer's fake microphone. */
export async function expectIncomingAudio(page: Page) {
  const { audioEnergy } = await readCallStats(page);
  await expect.poll(async () => (await readCallStats(page)).audioEnergy).toBeGreaterThan(audioEnergy + 0.001);
}

/** Creates two users, and returns their pages once the second has answered a call from the first. */
export async function connectCall(createUser, overrides: RTCConfiguration = {}): Promise<Page[]> {
  const [alice, bob] = await Promise.all([createUser('Alice'), createUser('Bob')]);
  const pages = [alice.page, bob.page];
  await Promise.all(pages.map((page) => observePeerConnections(page, overrides)));
  await startChat(alice, bob, 'Can I call you?');
  await pressButton(alice.page, 'Call');
  await pressButton(bob.page, 'Answer');
  for (const page of pages) {
    await page.waitForFunction(() => window.peerConnection.connectionState === 'connected');
  }
  return pages;
}
