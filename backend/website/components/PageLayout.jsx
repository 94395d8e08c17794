import logoUrl from '@barazda/frontend/assets/logo.svg';
import { useTranslation } from 'react-i18next';

const LANGUAGE_NAMES = { hu: 'Magyar', en: 'English' };

export default function PageLayout({ children }) {
  const { t, i18n } = useTranslation();
  return (
    <>
      <link rel="icon" href={logoUrl} />
      <header>
        <div className="languages" role="group" aria-label={t('language')}>
          {Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
            <button
              key={language}
              type="button"
              lang={language}
              aria-pressed={i18n.language === language}
              onClick={() => i18n.changeLanguage(language)}
            >
              {name}
            </button>
          ))}
        </div>
        <div className="brand">
          <img src={logoUrl} alt="" />
          <p className="brand-name">Barázda</p>
          <p>{t('tagline')}</p>
        </div>
      </header>
      <main>{children}</main>
    </>
  );
}
