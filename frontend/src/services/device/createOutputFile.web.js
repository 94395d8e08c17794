const DOWNLOAD_URL_LIFETIME_MS = 60_000;

/** Each piece becomes a Blob, which the browser keeps outside the page's memory and can move to disk. */
export function createOutputFile() {
  const blobs = [];
  return {
    async append(bytes) {
      const blob = new Blob([bytes]);
      // Reading waits until the browser has taken the bytes, and rejects if it has no room for them.
      await blob.slice(-1).arrayBuffer();
      blobs.push(blob);
    },
    async share({ name, mimeType }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(blobs, { type: mimeType }));
      link.download = name;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
    },
    dispose() {
      blobs.length = 0;
    },
  };
}
