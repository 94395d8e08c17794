export const openSettings = (page) => page.getByRole('tab', { name: 'Settings' }).click();

/** Everything in localStorage and the path of every stored file, as one string. */
export function readDeviceData(page) {
  return page.evaluate(async () => {
    const requests = await (await globalThis.caches.open('barazda-files')).keys();
    return JSON.stringify([globalThis.localStorage, requests.map(({ url }) => url)]);
  });
}

/** The next request to `url` reaches the server, but its response does not reach the page. */
export function loseNextResponse(page, url) {
  return page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}
