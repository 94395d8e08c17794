import { CLEANING_RULES } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import CheckboxRow from '../../components/CheckboxRow';
import ErrorBanner from '../../components/ErrorBanner';
import Icon from '../../components/Icon';
import { REMOVAL_COLORS } from '../../constants/removalColors';
import { useCleaningRules } from '../../hooks/operations/useCleaningRules';
import { useFormatters } from '../../hooks/useFormatters';

const CORRECTION_ICONS = { flowDelay: 'timer-outline', levelling: 'git-compare-outline' };

/** A switch for each rule with what it did, which is also the legend of the removed points. */
export default function CleaningRuleList({ context, choice, operation }) {
  const { t } = useTranslation();
  const { formatNumber, formatValue } = useFormatters();
  const { disabledRules, switchRule, saveError } = useCleaningRules(context, choice);
  const countRemoved = (name) => operation?.removals.find(({ reason }) => reason === name).count;
  const formatCount = (count) =>
    t('operations.cleaning.pointCount', {
      count,
      number: formatNumber(count),
      percent: formatValue((100 * count) / operation.rowCount, '%', 1),
    });

  function describeEffect(rule) {
    if (disabledRules.includes(rule)) return t('operations.cleaning.off');
    if (!operation) return t('common.loading');
    const { corrections } = operation;
    const listMachines = (formatCorrection) =>
      corrections
        .map((item) => (corrections.length > 1 ? `${item.machine}: ` : '') + formatCorrection(item))
        .join('\n');
    if (rule === 'flowDelay') return listMachines(({ delayS }) => formatValue(delayS, 's'));
    if (rule !== 'levelling') return formatCount(countRemoved(rule));
    return corrections.every(({ factor }) => factor === 1)
      ? t('operations.cleaning.nothingToLevel')
      : listMachines(
          ({ factor }) => (factor > 1 ? '+' : '') + formatValue(100 * (factor - 1), '%', 1),
        );
  }

  return (
    <>
      <ErrorBanner error={saveError} />
      {CLEANING_RULES.map((rule) => (
        <CheckboxRow
          key={rule}
          tone="neutral"
          icon={CORRECTION_ICONS[rule] ?? <Icon name="ellipse" color={REMOVAL_COLORS[rule]} />}
          title={t(`operations.cleaning.rules.${rule}`)}
          subtitle={describeEffect(rule)}
          isChecked={!disabledRules.includes(rule)}
          disabled={!context.field.canEdit}
          onChange={(isEnabled) => switchRule(rule, isEnabled)}
        />
      ))}
      {countRemoved('outside') > 0 ? (
        <AppText variant="secondary">
          {t('operations.cleaning.outside', { points: formatCount(countRemoved('outside')) })}
        </AppText>
      ) : null}
      <AppText variant="secondary">{t('operations.cleaning.explanation')}</AppText>
    </>
  );
}
