// The site's base path differs between a cloudfunctions.net address and a custom domain.
const PAGE_SUFFIX = /(?:\/(register|reset|action))?\/?$/;

export function getPageName() {
  return location.pathname.match(PAGE_SUFFIX)[1];
}

export function getPageUrl(pageName, language) {
  return `${location.origin}${location.pathname.replace(PAGE_SUFFIX, '')}/${pageName}?lang=${language}`;
}
