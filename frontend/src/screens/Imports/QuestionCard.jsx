import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import OptionList from '../../components/OptionList';
import SectionTitle from '../../components/SectionTitle';

/** A question with radio `options`, or with `children` that answer it. */
export default function QuestionCard({ title, hint, isAnswered, children, ...optionProps }) {
  const { t } = useTranslation();
  return (
    <Card>
      {isAnswered ? null : (
        <Badge tone="warning" icon="help-circle" label={t('mapping.questions.unanswered')} />
      )}
      <SectionTitle>{title}</SectionTitle>
      <AppText variant="secondary">{hint}</AppText>
      {children ?? <OptionList label={title} {...optionProps} />}
    </Card>
  );
}
