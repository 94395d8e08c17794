import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { SPACING, TONES } from '../../constants/theme';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';

const APPEARANCES = {
  ready: { tone: 'neutral', icon: 'document-text-outline' },
  existing: { tone: 'neutral', icon: 'checkmark-done' },
  boundaries: { tone: 'neutral', icon: 'map-outline' },
  question: { tone: 'warning', icon: 'help-circle-outline' },
  needsField: { tone: 'warning', icon: 'location-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
};

export const needsUser = ({ status }) => APPEARANCES[status].tone === 'warning';

export default function BatchFileRow({ file, ...rowProps }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { tone, icon } = APPEARANCES[file.status];

  function describeStatus() {
    if (file.error) return getErrorMessage(file.error);
    if (file.status === 'question') {
      const [{ reason, example }] = file.draft.ambiguities;
      return t(`mapping.questions.${reason}.title`, { example });
    }
    if (file.status !== 'ready')
      return t(`batches.file.${file.status}`, { count: file.parcelCount });
    if (file.mapFieldCount > 0) return t('rasters.coveredFields', { count: file.mapFieldCount });
    return ['rowsOk', 'rowsRejected', 'unmatchedRowCount']
      .filter((key) => file[key] > 0)
      .map((key) => t(`batches.file.${key}`, { count: file[key], number: formatNumber(file[key]) }))
      .join(' · ');
  }

  return (
    <Card style={styles.card}>
      <ListRow icon={icon} tone={tone} title={file.path} style={styles.row} {...rowProps}>
        <AppText variant="secondary" color={tone === 'neutral' ? undefined : TONES[tone].color}>
          {describeStatus()}
        </AppText>
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: SPACING.small },
  row: { padding: SPACING.medium },
});
