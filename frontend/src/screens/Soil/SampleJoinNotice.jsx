import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';

/** Above a batch's table, says that one of its files was joined by names, and what it leaves out. */
export default function SampleJoinNotice({ file, onOpen }) {
  const { t } = useTranslation();
  if (!file.draft?.sampleJoin || file.status !== 'ready') return null;
  const count = file.draft.sampleJoin.unmatchedCount;
  const sentences = [
    count > 0 ? t('soil.join.unmatched', { count }) : t('soil.join.matched'),
    file.censoredValueCount > 0 && t('soil.censoredValues', { count: file.censoredValueCount }),
  ];
  return (
    <Banner
      tone={count > 0 ? 'warning' : 'info'}
      title={file.name}
      message={sentences.filter(Boolean).join(' ')}
      actionLabel={t('soil.join.open')}
      onAction={onOpen && (() => onOpen(file))}
    />
  );
}
