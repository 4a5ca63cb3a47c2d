import { z } from 'zod';
import type { AppDependencies } from '../src/platform/app-dependencies';

const storedSessionSchema = z.object({ accessToken: z.string() }).nullable();

/** Makes video elements behave as the native players do. See public/video-worker.js. */
export function enableVideoStreaming({
  serverUrl,
  keyValueStore,
}: Pick<AppDependencies, 'serverUrl' | 'keyValueStore'>): void {
  const { serviceWorker } = navigator;
  serviceWorker.onmessage = ({ ports: [port] }) => {
    const session = storedSessionSchema.parse(JSON.parse(keyValueStore.getString('session') ?? 'null'));
    port?.postMessage(session?.accessToken);
  };
  serviceWorker.register(`/video-worker.js?serverUrl=${encodeURIComponent(serverUrl)}`).catch(console.error);

  // By default a paused element loads only the metadata.
  document.addEventListener(
    'loadstart',
    ({ target }) => {
      if (target instanceof HTMLVideoElement) target.preload = 'auto';
    },
    { capture: true },
  );

  // expo-video discards the promise of play(), which rejects if the element is paused or removed before it starts.
  window.addEventListener('unhandledrejection', (event) => {
    const reason: unknown = event.reason;
    if (reason instanceof DOMException && reason.message.startsWith('The play() request')) {
      event.preventDefault();
    }
  });
}
