import { onRequest } from 'firebase-functions/https';
import { createWebsiteResponse } from '../website/createWebsiteResponse.js';

const PAGE_PATH = /^\/?(register|reset|action)?\/?$/;

export function createWebsiteRoutes({ loadWebsiteBundle }) {
  let page;

  const website = onRequest({ invoker: 'public' }, async (request, response) => {
    if (!['GET', 'HEAD'].includes(request.method) || !PAGE_PATH.test(request.path)) {
      response.sendStatus(404);
      return;
    }
    page ??= createWebsiteResponse(await loadWebsiteBundle());
    response.set(page.headers);
    if (request.acceptsEncodings('gzip')) {
      response.set('Content-Encoding', 'gzip').send(page.gzippedHtml);
    } else {
      response.send(page.html);
    }
  });

  return { website };
}
