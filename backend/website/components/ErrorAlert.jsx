import { useTranslation } from 'react-i18next';

export default function ErrorAlert({ error }) {
  const { t } = useTranslation();
  return (
    <p className="alert" role="alert">
      {t([`errors.${error.code}`, 'errors.unknown'])}
    </p>
  );
}
