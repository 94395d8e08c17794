import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';

const EXAMPLE_COUNT = 3;

export function describeRejection(t, { reason, value }) {
  const description = t(`rejection.${reason}`);
  return value ? t('mapping.rejectionWithValue', { description, value }) : description;
}

export default function RejectionExamples({ rejectedRows, color }) {
  const { t } = useTranslation();
  return rejectedRows.slice(0, EXAMPLE_COUNT).map((rejection) => (
    <AppText key={rejection.line} variant="secondary" color={color}>
      {t('mapping.rejectedLine', {
        line: rejection.line,
        description: describeRejection(t, rejection),
      })}
    </AppText>
  ));
}
