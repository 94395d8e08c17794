import { useTranslation } from 'react-i18next';
import { getPageUrl } from '../pageUrls.js';

export default function PageLink({ pageName, children }) {
  const { i18n } = useTranslation();
  return <a href={getPageUrl(pageName, i18n.language)}>{children}</a>;
}
