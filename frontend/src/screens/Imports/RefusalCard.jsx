import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { COLORS } from '../../constants/theme';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import RejectionExamples from './RejectionExamples';

/** The file was read, but its mapping gives no readings or too many. */
export default function RefusalCard({ fileName, refusal, onEditColumns, onSwapCoordinates }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { rejectedRows = [], rejectionCounts } = refusal.details;
  return (
    <Card>
      <ListRow icon="document-text-outline" tone="error" title={fileName} />
      <Banner tone="error" message={getErrorMessage(refusal)}>
        <RejectionExamples rejectedRows={rejectedRows} color={COLORS.error} />
      </Banner>
      {rejectionCounts?.invalidCoordinates ? (
        <Button
          variant="secondary"
          icon="swap-horizontal"
          label={t('mapping.positions.swap')}
          onPress={onSwapCoordinates}
        />
      ) : null}
      <Button
        variant="secondary"
        icon="options-outline"
        label={t('mapping.editColumns')}
        onPress={onEditColumns}
      />
    </Card>
  );
}
