// The Firestore emulator keeps the listen targets of a page that has gone, and runs their queries
// again on every write. Unless they are removed, each page load slows all later tests.

/** Sends the `removeTarget` messages that the channel's page no longer can. */
async function removeTargets({ url, messageCount, targetIds }) {
  if (!url || targetIds.size === 0) return;
  const { VER, database, SID } = Object.fromEntries(url.searchParams);
  const body = new URLSearchParams({ count: targetIds.size, ofs: messageCount });
  [...targetIds].forEach((removeTarget, index) =>
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget })),
  );
  const query = new URLSearchParams({ VER, database, SID, RID: 1_000_000, AID: 0 });
  await fetch(new URL(`?${query}`, url), { method: 'POST', body });
}

function recordMessages(channel, body) {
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
  const channelsByPage = new Map();
  const removals = [];
  context.on('response', (response) => {
    const url = new URL(response.url());
    if (!url.pathname.endsWith('/Listen/channel') || !response.ok()) return;
    const page = response.frame().page();
    if (!url.searchParams.has('SID')) {
      if (channelsByPage.has(page)) removals.push(removeTargets(channelsByPage.get(page)));
      channelsByPage.set(page, { messageCount: 0, targetIds: new Set() });
    } else if (url.searchParams.get('TYPE') !== 'terminate') {
      channelsByPage.get(page).url = url;
    }
    recordMessages(
      channelsByPage.get(page),
      new URLSearchParams(response.request().postData() ?? ''),
    );
  });
  return () => Promise.all([...removals, ...[...channelsByPage.values()].map(removeTargets)]);
}
