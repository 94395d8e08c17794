import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';

export function describeOutsideShare(t, outsideShare) {
  if (outsideShare === 0) return t('mapping.positions.allInside');
  if (outsideShare === 1) return t('mapping.positions.allOutside');
  return t('mapping.positions.partlyOutside', {
    percent: Math.min(99, Math.ceil(outsideShare * 100)),
  });
}

export default function PositionWarning({ positionCheck, onSwapCoordinates, onChangeField }) {
  const { t } = useTranslation();
  if (!positionCheck?.isSuspect) return null;

  const { outsideShare, looksSwapped, otherField } = positionCheck;
  let advice = { message: t('mapping.positions.outsideHint') };
  if (looksSwapped) {
    advice = {
      message: t('mapping.positions.swapped'),
      actionLabel: t('mapping.positions.swap'),
      onAction: onSwapCoordinates,
    };
  } else if (otherField && onChangeField) {
    advice = {
      message: t('mapping.positions.otherField', {
        name: otherField.name,
        percent: Math.round(otherField.insideShare * 100),
      }),
      actionLabel: t('mapping.positions.changeField'),
      onAction: () => onChangeField(otherField.id),
    };
  }
  return <Banner tone="warning" title={describeOutsideShare(t, outsideShare)} {...advice} />;
}
