import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  alternativeLabel,
  cancelLabel,
  isDestructive,
  onResolve,
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.backdrop}>
      <Card title={title} style={styles.dialog}>
        {message ? <AppText color={COLORS.label}>{message}</AppText> : null}
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onResolve(true)}
          />
          {alternativeLabel ? (
            <Button
              label={alternativeLabel}
              variant="secondary"
              onPress={() => onResolve('alternative')}
            />
          ) : null}
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="text"
            onPress={() => onResolve(false)}
          />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.large,
    backgroundColor: COLORS.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    padding: 20,
    paddingBottom: SPACING.small,
    borderRadius: RADII.sheet,
  },
  actions: { gap: SPACING.tiny, marginTop: SPACING.tiny },
});
