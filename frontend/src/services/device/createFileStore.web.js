const CACHE_NAME = 'barazda-files';

const openCache = () => window.caches.open(CACHE_NAME);

function getUrl(path) {
  const segments = path.split('/').filter(Boolean).map(encodeURIComponent);
  return `${window.location.origin}/${CACHE_NAME}/${segments.join('/')}`;
}

async function readFile(path, readContent) {
  const response = await (await openCache()).match(getUrl(path));
  return response ? readContent(response) : null;
}

/** Persistent files by relative path, in the Cache API. Reading a missing file resolves to null. */
export function createFileStore() {
  const objectUrls = new Map();

  function revokeObjectUrl(url) {
    if (objectUrls.has(url)) URL.revokeObjectURL(objectUrls.get(url));
    objectUrls.delete(url);
  }

  async function writeFile(path, content) {
    await (await openCache()).put(getUrl(path), new Response(content));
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

  async function listUrls(path) {
    const urls = (await (await openCache()).keys()).map((request) => request.url);
    return urls.filter((url) => url.startsWith(`${getUrl(path)}/`));
  }

  async function removeDirectory(path) {
    await Promise.all((await listUrls(path)).map(removeUrl));
  }

  async function listDirectory(path) {
    const entries = (await listUrls(path)).map((url) => {
      const [segment, ...descendants] = url.slice(getUrl(path).length + 1).split('/');
      return [segment, { name: decodeURIComponent(segment), isDirectory: descendants.length > 0 }];
    });
    return [...new Map(entries).values()];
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
    // Exports and picked files are the browser's downloads and blobs, not copies of the app's.
    removeTemporaryFiles: async () => {},
  };
}
