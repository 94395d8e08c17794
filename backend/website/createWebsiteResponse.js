import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

const getHashSource = (text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

/** The whole site is one document, so it works under any base path and costs one invocation. */
export function createWebsiteResponse({ script, stylesheet, authOrigins }) {
  const html = `<!doctype html>
<html lang="hu">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="theme-color" content="#012B13">
<title>Barázda</title>
<style>${stylesheet}</style>
</head>
<body>
<noscript>A regisztrációhoz JavaScript szükséges. Registration needs JavaScript.</noscript>
<div id="root"></div>
<script>${script}</script>
</body>
</html>`;

  const headers = {
    'Content-Type': 'text/html; charset=utf-8',
    'Content-Security-Policy': [
      "default-src 'none'",
      `script-src ${getHashSource(script)}`,
      `style-src ${getHashSource(stylesheet)}`,
      `connect-src ${authOrigins.join(' ')}`,
      'img-src data:',
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
    ].join('; '),
    // Only the origin is sent: the address of an e-mail link contains its one-time code.
    'Referrer-Policy': 'strict-origin',
    'X-Content-Type-Options': 'nosniff',
    'Cache-Control': 'private, no-cache',
    Vary: 'Accept-Encoding',
  };

  return { headers, html, gzippedHtml: gzipSync(html) };
}
