import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';

export default function ExportLinkButton({ fieldId, selection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('analysis.openExport')}
      icon="download-outline"
      variant="text"
      onPress={() => navigation.navigate('Export', { fieldId, ...selection })}
    />
  );
}
