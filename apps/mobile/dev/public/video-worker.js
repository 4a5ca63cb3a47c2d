// A video element cannot send headers. This service worker repeats its requests with the page's access token.

async function getAccessToken(clientId) {
  const client = await self.clients.get(clientId);
  const { port1, port2 } = new MessageChannel();
  client.postMessage('getAccessToken', [port2]);
  return new Promise((resolve) => (port1.onmessage = ({ data }) => resolve(data)));
}

async function fetchWithAccessToken({ request, clientId }) {
  const authorization = `Bearer ${await getAccessToken(clientId)}`;
  return fetch(request.url, {
    headers: { authorization, range: request.headers.get('range') ?? 'bytes=0-' },
    cache: 'no-store',
  });
}

const mediaUrlPrefix = `${new URL(self.location).searchParams.get('serverUrl')}/media/`;

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const { destination, url } = event.request;
  if (destination === 'video' && url.startsWith(mediaUrlPrefix)) {
    event.respondWith(fetchWithAccessToken(event));
  }
});
