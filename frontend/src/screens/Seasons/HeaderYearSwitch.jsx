import { MAX_HARVEST_YEAR, MIN_HARVEST_YEAR } from '@barazda/core';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import { COLORS } from '../../constants/theme';

function YearSwitch({ harvestYear, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('seasons.year.label', { harvestYear })} style={styles.row}>
      <IconButton
        icon="chevron-back"
        variant="header"
        label={t('seasons.year.previous')}
        isDisabled={harvestYear <= MIN_HARVEST_YEAR}
        onPress={() => onChange(harvestYear - 1)}
      />
      <AppText
        variant="title"
        color={COLORS.onPrimary}
        aria-live="polite"
        maxFontSizeMultiplier={1.2}
      >
        {harvestYear}
      </AppText>
      <IconButton
        icon="chevron-forward"
        variant="header"
        label={t('seasons.year.next')}
        isDisabled={harvestYear >= MAX_HARVEST_YEAR}
        onPress={() => onChange(harvestYear + 1)}
      />
    </View>
  );
}

/** Puts the year switch in the navigation header, where it takes no height from the list. */
export default function HeaderYearSwitch({ harvestYear, onChange }) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <YearSwitch harvestYear={harvestYear} onChange={onChange} />,
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, harvestYear, onChange]);
  return null;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
