import { MAX_TRACK_ACCURACY_M, computeAreaHa } from '@barazda/core';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import LoadingState from '../../components/LoadingState';
import ScreenFooter from '../../components/ScreenFooter';
import StatisticRow from '../../components/StatisticRow';
import { SPACING } from '../../constants/theme';
import { useBoundaryWalk } from '../../hooks/boundaries/useBoundaryWalk';
import { useFields } from '../../hooks/fields/useFields';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import HeaderTitle from '../HeaderTitle';
import DiscardTrackButton from './DiscardTrackButton';
import TrackMap from './TrackMap';

const STATUS_APPEARANCE = {
  ready: { tone: 'neutral', icon: 'walk' },
  recording: { tone: 'success', icon: 'radio-button-on' },
  paused: { tone: 'info', icon: 'pause-circle' },
  waiting: { tone: 'warning', icon: 'locate' },
  inaccurate: { tone: 'warning' },
  denied: { tone: 'error' },
  approximate: { tone: 'error' },
  unsaved: { tone: 'error' },
};

function WalkSummary({ walk: { status, lengthM, boundary, fix } }) {
  const { t } = useTranslation();
  const { location } = useServices();
  const { formatArea, formatDistance } = useFormatters();
  const accuracy = formatDistance(fix?.accuracyM);
  return (
    <>
      <StatisticRow
        items={[
          { label: t('boundaryWalk.distance'), value: formatDistance(lengthM) },
          { label: t('boundaryWalk.area'), value: formatArea(boundary && computeAreaHa(boundary)) },
          {
            label: t('boundaryWalk.accuracy'),
            value: Number.isFinite(fix?.accuracyM) ? `±${accuracy}` : accuracy,
          },
        ]}
      />
      <Banner
        {...STATUS_APPEARANCE[status]}
        message={t(`boundaryWalk.status.${status}`, {
          accuracy: formatDistance(MAX_TRACK_ACCURACY_M),
        })}
        actionLabel={t('boundaryWalk.openSettings')}
        onAction={['denied', 'approximate'].includes(status) ? location.openSettings : null}
      />
    </>
  );
}

export default function BoundaryWalkScreen({ navigation, route }) {
  const { t } = useTranslation();
  const walk = useBoundaryWalk(route.params ?? {}, navigation.setParams);

  // Not withField: the recording must continue if the field is deleted, or a new walk starts.
  const fieldName = useFields().fields.find(({ id }) => id === route.params?.fieldId)?.name;
  useLayoutEffect(() => {
    const renderTitle = ({ children }) => <HeaderTitle title={children} subtitle={fieldName} />;
    navigation.setOptions({ headerTitle: fieldName && renderTitle });
  }, [fieldName, navigation]);

  if (!walk.isLoaded) return <LoadingState />;

  function openInEditor() {
    walk.finishWalk();
    navigation.popTo('FieldEditor', route.params);
  }

  const recordButtonProps = walk.isRecording
    ? { icon: 'pause', label: t('boundaryWalk.pause'), onPress: walk.pauseRecording }
    : {
        icon: 'play',
        label: t(walk.hasTrack ? 'boundaryWalk.resume' : 'boundaryWalk.start'),
        onPress: walk.startRecording,
      };

  return (
    <View style={styles.fill}>
      <TrackMap positions={walk.positions} fix={walk.fix} />
      <ScreenFooter>
        <WalkSummary walk={walk} />
        <View style={styles.actions}>
          {walk.hasTrack ? (
            <DiscardTrackButton lengthM={walk.lengthM} onDiscard={walk.discardTrack} />
          ) : null}
          <Button
            {...recordButtonProps}
            variant={walk.hasTrack ? 'secondary' : 'primary'}
            style={styles.fill}
          />
          {walk.hasTrack ? (
            <Button
              label={t('boundaryWalk.finish')}
              isDisabled={!walk.boundary}
              onPress={openInEditor}
              style={styles.fill}
            />
          ) : null}
        </View>
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
});
