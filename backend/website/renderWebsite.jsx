import i18next from 'i18next';
import { createRoot } from 'react-dom/client';
import { initReactI18next } from 'react-i18next';
import { createAccountService } from './accountService.js';
import PageLayout from './components/PageLayout.jsx';
import english from './i18n/en.json';
import hungarian from './i18n/hu.json';
import NewPasswordPage from './pages/NewPasswordPage.jsx';
import RegistrationPage from './pages/RegistrationPage.jsx';
import ResetRequestPage from './pages/ResetRequestPage.jsx';
import VerificationPage from './pages/VerificationPage.jsx';
import { getPageName } from './pageUrls.js';
import './styles.css';

/** By the `mode` parameter of the links in Firebase Authentication's e-mails. */
const ACTION_PAGES = new Map([
  ['verifyEmail', VerificationPage],
  ['resetPassword', NewPasswordPage],
]);

export function renderWebsite(auth) {
  const parameters = new URLSearchParams(location.search);
  const Page =
    ACTION_PAGES.get(parameters.get('mode')) ??
    (getPageName() === 'reset' ? ResetRequestPage : RegistrationPage);

  i18next.on('languageChanged', (language) => {
    document.documentElement.lang = language;
    auth.languageCode = language;
  });
  i18next.use(initReactI18next).init({
    lng: (parameters.get('lang') ?? navigator.language).startsWith('hu') ? 'hu' : 'en',
    resources: { en: { translation: english }, hu: { translation: hungarian } },
    interpolation: { escapeValue: false },
  });

  createRoot(document.getElementById('root')).render(
    <PageLayout>
      <Page accounts={createAccountService(auth)} actionCode={parameters.get('oobCode')} />
    </PageLayout>,
  );
}
