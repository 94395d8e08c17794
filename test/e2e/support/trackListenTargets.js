// The Firestore emulator keeps the listen targets of a page that has gone, and runs their queries
// again on every write. Unless they are removed, each page load slows all later tests.

/** Sends the `removeTarget` messages that the channel's page no longer can. */
async function removeTargets({ url, messageCount, targetIds }) {
  if (targetIds.size === 0) return;
  const { VER, database, SID } = Object.fromEntries(url.searchParams);
  const body = new URLSearchParams({ count: targetIds.size, ofs: messageCount });
  [...targetIds].forEach((removeTarget, index) =>
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget })),
  );
  const query = new URLSearchParams({ VER, database, SID, RID: 1_000_000, AID: 0 });
  await fetch(new URL(`?${query}`, url), { method: 'POST', body });
}

function recordMessages(channel, request) {
  const body = new URLSearchParams(request?.postData() ?? '');
  const count = Number(body.get('count'));
  channel.messageCount = Math.max(channel.messageCount, Number(body.get('ofs')) + count);
  for (let index = 0; index < count; index += 1) {
    const { addTarget, removeTarget } = JSON.parse(body.get(`req${index}___data__`));
    if (addTarget) channel.targetIds.add(addTarget.targetId);
    else channel.targetIds.delete(removeTarget);
  }
}

/**
 * Removes a page's targets whenever it opens a new WebChannel. Returns a function that removes the
 * remaining ones, for when `context` has closed.
 */
export function trackListenTargets(context) {
  const handshakesByPage = new Map();
  const channelsByPage = new Map();
  const channelsBySessionId = new Map();
  const removals = [];
  const isListenRequest = (request) => request.url().includes('/Listen/channel?');

  // Responses can be reported out of order, but a handshake's request precedes its session.
  context.on('request', (request) => {
    if (isListenRequest(request) && !new URL(request.url()).searchParams.has('SID'))
      handshakesByPage.set(request.frame().page(), request);
  });
  context.on('response', (response) => {
    const url = new URL(response.url());
    const sessionId = url.searchParams.get('SID');
    const isTermination = url.searchParams.get('TYPE') === 'terminate';
    if (!isListenRequest(response.request()) || !response.ok() || !sessionId || isTermination)
      return;
    if (!channelsBySessionId.has(sessionId)) {
      const page = response.frame().page();
      const channel = { url, messageCount: 0, targetIds: new Set() };
      if (channelsByPage.has(page)) removals.push(removeTargets(channelsByPage.get(page)));
      channelsByPage.set(page, channel);
      channelsBySessionId.set(sessionId, channel);
      recordMessages(channel, handshakesByPage.get(page));
    }
    recordMessages(channelsBySessionId.get(sessionId), response.request());
  });
  return () => Promise.all([...removals, ...[...channelsByPage.values()].map(removeTargets)]);
}
