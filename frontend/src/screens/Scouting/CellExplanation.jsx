import { explainCell, formatFinding } from '@barazda/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { COLORS, RADII, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useLayerProfiles } from '../../hooks/scouting/useLayerProfiles';
import { useFormatters } from '../../hooks/useFormatters';

const LEADING_SENTENCE_COUNT = 3;
/** Four lines on a small phone, which leaves the cell's value in view. */
const MAX_LEADING_LENGTH = 145;

/** The cell against the field: its most unusual findings, and on a tap those of every layer. */
export function Explanation({ profileState: { profiles, isLoading, missingCount }, cellIndex }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const findings = explainCell(profiles, cellIndex);
  const sentences = findings
    .slice(0, isExpanded ? undefined : LEADING_SENTENCE_COUNT)
    .map((finding) => formatFinding(t, formatters, finding));
  const leadingSentences = sentences.filter(
    (_, index) =>
      index === 0 || sentences.slice(0, index + 1).join(' ').length <= MAX_LEADING_LENGTH,
  );
  const notice =
    (isLoading && t('scouting.explanation.loading')) ||
    (missingCount > 0 && t('scouting.explanation.missing', { count: missingCount })) ||
    (profiles.some(({ isOutdated }) => isOutdated) && t('scouting.explanation.outdated'));
  if (findings.length === 0 && missingCount === 0) return null;

  const hasMore = isExpanded || findings.length > leadingSentences.length;
  const Container = hasMore ? Touchable : View;
  const toggleProps = { 'aria-expanded': isExpanded, onPress: () => setIsExpanded(!isExpanded) };
  return (
    <Container testID="explanation" style={styles.box} {...(hasMore && toggleProps)}>
      <View style={styles.sentences}>
        {(isExpanded ? sentences : [leadingSentences.join(' ')])
          .filter(Boolean)
          .map((text, index) => (
            <AppText key={index} variant="secondary" color={COLORS.text}>
              {text}
            </AppText>
          ))}
        {notice ? (
          <AppText variant="caption" color={COLORS.label}>
            {notice}
          </AppText>
        ) : null}
      </View>
      {hasMore ? <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} /> : null}
    </Container>
  );
}

export default function CellExplanation({ field, cellIndex }) {
  return <Explanation profileState={useLayerProfiles(field)} cellIndex={cellIndex} />;
}

const styles = StyleSheet.create({
  box: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderRadius: RADII.input,
    backgroundColor: COLORS.cardBorder,
  },
  sentences: { flex: 1, gap: 6 },
});
