export const openSettings = (page) => page.getByRole('tab', { name: 'Settings' }).click();

/** Everything in localStorage and the path and text of every stored file, as one string. */
export function readDeviceData(page) {
  return page.evaluate(async () => {
    const cache = await globalThis.caches.open('barazda-files');
    const readFile = async ({ url }) => [url, await (await cache.match(url))?.text()];
    const files = await Promise.all((await cache.keys()).map(readFile));
    return JSON.stringify([globalThis.localStorage, files]);
  });
}

/** The next request to `url` reaches the server, but its response does not reach the page. */
export function loseNextResponse(page, url) {
  return page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}
