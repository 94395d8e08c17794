import { usePreferences } from '../usePreferences';
import { useServices } from '../useServices';

/** Returns `getWebsiteUrl(pageName)`: that page of the website, in the user's language. */
export function useWebsiteUrl() {
  const { settings } = useServices();
  const { locale } = usePreferences();
  return (pageName) => `${settings.websiteUrl.replace(/\/$/, '')}/${pageName}?lang=${locale}`;
}
