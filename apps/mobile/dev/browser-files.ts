import type { DeviceFiles, StoredFile, TransferRequest } from '@messenger/client';

/** The Cache API keeps the files across a reload. An object URL lasts only as long as the page. */
const storage = caches.open('media');
const uriByPath = new Map<string, string>();

function getStorageUrl(path: string): string {
  return `/${encodeURIComponent(path)}`;
}

async function findBlob(path: string): Promise<Blob | undefined> {
  return (await (await storage).match(getStorageUrl(path)))?.blob();
}

async function readBlob(path: string): Promise<Blob> {
  const blob = await findBlob(path);
  if (!blob) throw new Error(`path ${path} does not exist`);
  return blob;
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await (await storage).put(getStorageUrl(path), new Response(blob));
  uriByPath.delete(path);
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function listPaths(parentPath: string): Promise<string[]> {
  const requests = await (await storage).keys();
  return requests
    .map((request) => decodeURIComponent(new URL(request.url).pathname.slice(1)))
    .filter((path) => path === parentPath || path.startsWith(`${parentPath}/`));
}

async function findFile(path: string): Promise<StoredFile | null> {
  const blob = await findBlob(path);
  if (!blob) return null;
  const uri = uriByPath.get(path) ?? URL.createObjectURL(blob);
  uriByPath.set(path, uri);
  return { uri, sizeBytes: blob.size };
}

async function deletePath(parentPath: string): Promise<void> {
  for (const path of await listPaths(parentPath)) await (await storage).delete(getStorageUrl(path));
}

/** Unlike fetch, XMLHttpRequest reports the progress of an upload. */
function sendRequest(
  { url, headers, signal, onProgress }: TransferRequest,
  body?: Blob,
): Promise<{ status: number; blob: Blob }> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(body ? 'PUT' : 'GET', url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    (body ? request.upload : request).onprogress = (event) => onProgress(event.loaded, event.total);
    request.onloadend = () => {
      const blob: unknown = request.response;
      if (blob instanceof Blob) resolve({ status: request.status, blob });
      else reject(new Error(`${url} returned no response`));
    };
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

export const browserFiles: DeviceFiles = {
  findFile,
  findUnsentPath: (uri) =>
    [...uriByPath.keys()].find((path) => path.startsWith('unsent/') && uriByPath.get(path) === uri) ?? null,
  findSourceSize: (uri) =>
    fetchBlob(uri).then(
      (blob) => blob.size,
      () => null,
    ),
  copySource: async (uri, path) => writeBlob(path, await fetchBlob(uri)),
  deleteSource(uri) {
    URL.revokeObjectURL(uri);
    return Promise.resolve();
  },
  async moveFile(sourcePath, destinationPath) {
    await writeBlob(destinationPath, await readBlob(sourcePath));
    await deletePath(sourcePath);
  },
  deletePath,
  listUnsentPaths: () => listPaths('unsent'),
  async uploadRange({ path, offset, sizeBytes }, request) {
    const { status, blob } = await sendRequest(
      request,
      (await readBlob(path)).slice(offset, offset + sizeBytes),
    );
    return { status, body: await blob.text() };
  },
  async downloadFile(path, request) {
    const { status, blob } = await sendRequest(request);
    await writeBlob(path, blob);
    return { status };
  },
};
