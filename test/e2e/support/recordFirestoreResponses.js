/** An init script that collects Firestore's responses in `window.firestoreResponseText`. */
export function recordFirestoreResponses() {
  const { fetch } = window;
  window.firestoreResponseText = '';
  window.fetch = async (...args) => {
    const response = await fetch(...args);
    if (response.url.includes('/Listen/channel')) {
      const sink = new WritableStream({
        write: (text) => void (window.firestoreResponseText += text),
      });
      response
        .clone()
        .body.pipeThrough(new TextDecoderStream())
        .pipeTo(sink)
        .catch(() => {});
    }
    return response;
  };
}
