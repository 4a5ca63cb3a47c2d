import { expect } from '@playwright/test';
import { connectCall, expectIncomingAudio, readCallStats } from './support/calls';
import { test } from './support/fixtures';

test('a call carries audio in both directions, before and after an ICE restart', async ({ createUser }) => {
  const pages = await connectCall(createUser);
  const [callerPage] = pages;
  const readIceUsername = async () => (await readCallStats(callerPage)).localCandidate.usernameFragment;
  await Promise.all(pages.map(expectIncomingAudio));
  const firstIceUsername = await readIceUsername();

  // A browser test cannot change the network, so the connection reports one disconnection.
  await callerPage.evaluate(() => {
    Object.defineProperty(window.peerConnection, 'connectionState', {
      value: 'disconnected',
      configurable: true,
    });
    window.peerConnection.dispatchEvent(new Event('connectionstatechange'));
    delete window.peerConnection.connectionState;
  });

  await expect.poll(readIceUsername).not.toBe(firstIceUsername);
  await Promise.all(pages.map(expectIncomingAudio));
});
