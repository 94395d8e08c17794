/** An init script that collects Firestore's responses in `window.listenStreamText`. */
export function recordListenStream() {
  const { fetch } = window;
  window.listenStreamText = '';
  window.fetch = async (...args) => {
    const response = await fetch(...args);
    if (response.url.includes('/Listen/channel')) {
      const sink = new WritableStream({ write: (text) => void (window.listenStreamText += text) });
      response
        .clone()
        .body.pipeThrough(new TextDecoderStream())
        .pipeTo(sink)
        .catch(() => {});
    }
    return response;
  };
}
