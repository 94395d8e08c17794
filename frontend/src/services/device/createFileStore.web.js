import { rollups, sum } from 'd3-array';

const CACHE_NAME = 'barazda-files';
/** On the stored request, so that listing the keys gives every size without opening a file. */
const SIZE_HEADER = 'x-byte-count';

const openCache = () => window.caches.open(CACHE_NAME);

function getUrl(path) {
  const segments = path.split('/').filter(Boolean).map(encodeURIComponent);
  return `${window.location.origin}/${CACHE_NAME}/${segments.join('/')}`;
}

async function readFile(path, readContent) {
  const response = await (await openCache()).match(getUrl(path));
  return response ? readContent(response) : null;
}

/** Every file under `path`, as its `request` and the `name` of the child of `path` that holds it. */
async function listFiles(path) {
  const prefix = `${getUrl(path)}/`;
  const requests = (await (await openCache()).keys()).filter(({ url }) => url.startsWith(prefix));
  return requests.map((request) => {
    const [segment, ...descendants] = request.url.slice(prefix.length).split('/');
    return { request, name: decodeURIComponent(segment), isDirectory: descendants.length > 0 };
  });
}

async function listDirectory(path) {
  const files = await listFiles(path);
  return [...new Map(files.map(({ name, isDirectory }) => [name, { name, isDirectory }])).values()];
}

/** A file that version 1.0 or 1.1 wrote has no size header. */
async function measureFile({ request, name }) {
  const readSize = async () => (await (await (await openCache()).match(request))?.blob())?.size;
  return { name, byteCount: Number(request.headers.get(SIZE_HEADER) ?? (await readSize())) };
}

async function measureEntries(path) {
  return rollups(
    await Promise.all((await listFiles(path)).map(measureFile)),
    (files) => sum(files, ({ byteCount }) => byteCount),
    ({ name }) => name,
  ).map(([name, byteCount]) => ({ name, byteCount }));
}

/** Persistent files by relative path, in the Cache API. Reading a missing file resolves to null. */
export function createFileStore() {
  const objectUrls = new Map();

  function revokeObjectUrl(url) {
    if (objectUrls.has(url)) URL.revokeObjectURL(objectUrls.get(url));
    objectUrls.delete(url);
  }

  async function writeFile(path, content) {
    const blob = new Blob([content]);
    const request = new Request(getUrl(path), { headers: { [SIZE_HEADER]: blob.size } });
    await (await openCache()).put(request, new Response(blob));
    revokeObjectUrl(getUrl(path));
  }

  async function removeUrl(url) {
    await (await openCache()).delete(url);
    revokeObjectUrl(url);
  }

  async function getUri(path) {
    const url = getUrl(path);
    if (objectUrls.has(url)) return objectUrls.get(url);
    const blob = await readFile(path, (response) => response.blob());
    if (blob && !objectUrls.has(url)) objectUrls.set(url, URL.createObjectURL(blob));
    return objectUrls.get(url) ?? null;
  }

  async function removeDirectory(path) {
    await Promise.all((await listFiles(path)).map(({ request }) => removeUrl(request.url)));
  }

  return {
    readText: (path) => readFile(path, (response) => response.text()),
    readBytes: (path) =>
      readFile(path, async (response) => new Uint8Array(await response.arrayBuffer())),
    getUri,
    writeText: writeFile,
    writeBytes: writeFile,
    remove: (path) => removeUrl(getUrl(path)),
    removeDirectory,
    listDirectory,
    measureEntries,
    // Exports and picked files are the browser's downloads and blobs, not copies of the app's.
    removeTemporaryFiles: async () => {},
  };
}
