import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import { createWalkParams } from '../../hooks/markers/useWalkTarget';

/** Moves Field view's guidance on to the next point of a sampling plan, if the target has one. */
export default function NextPointButton({ walkTarget: { nextMarker } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return nextMarker ? (
    <IconButton
      icon="play-skip-forward"
      label={t('soil.plans.next', { name: nextMarker.name })}
      onPress={() => navigation.setParams(createWalkParams(nextMarker))}
    />
  ) : null;
}
