import { useCallback, useLayoutEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { COLORS } from '../../constants/theme';
import { useFieldLayer } from '../../hooks/fieldView/useFieldLayer';
import { useFieldMode } from '../../hooks/fieldView/useFieldMode';
import { useCellParam } from '../../hooks/layers/useCellParam';
import { useRecentEventsPrefetch } from '../../hooks/calendar/useEventHistory';
import { useMarkers } from '../../hooks/markers/useMarkers';
import { createWalkParams, useWalkTarget } from '../../hooks/markers/useWalkTarget';
import { useRoundTarget } from '../../hooks/scouting/useRoundTarget';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import MarkerDetailSheet from '../Markers/MarkerDetailSheet';
import SyncBanner from '../Sync/SyncBanner';
import withField from '../withField';
import CellDetailSheet from './CellDetailSheet';
import FieldActionBar from './FieldActionBar';
import FieldHeader from './FieldHeader';
import FieldModes from './FieldModes';
import LayerControls from './LayerControls';

/** The screens that open on the layer that Field view shows. */
const LAYER_ROUTE_NAMES = ['Analysis', 'Scouting'];

function FieldViewScreen({ navigation, field, grid, isOwner }) {
  const modeState = useFieldMode(field);
  const isFullScreen = modeState.mode === 'ar';
  const isWide = useIsWideLayout() && !isFullScreen;
  const [screenSize, onLayout] = useLayoutSize();
  const [cellIndex, selectCell] = useCellParam(grid);
  const layerState = useFieldLayer(field);
  const { markers } = useMarkers(field.id);
  const [selectedMarkerIds, setSelectedMarkerIds] = useState([]);
  const [isMapEnlarged, setIsMapEnlarged] = useState(false);
  const roundTarget = useRoundTarget(field);
  const walkTarget = useWalkTarget(markers) ?? roundTarget;
  useRecentEventsPrefetch(field.id);
  useLayoutEffect(() => {
    if (!isFullScreen) return undefined;
    navigation.setOptions({ headerShown: false });
    return () => navigation.setOptions({ headerShown: true });
  }, [navigation, isFullScreen]);

  const selection = layerState.requestedChoice?.selection;
  const openScreen = useLatestCallback(
    (name, params = LAYER_ROUTE_NAMES.includes(name) ? selection : {}) =>
      navigation.navigate(name, { fieldId: field.id, ...params }),
  );
  const showDetail = useCallback(
    (selectedCellIndex = null, markerIds = []) => {
      selectCell(selectedCellIndex);
      setSelectedMarkerIds(markerIds);
    },
    [selectCell],
  );
  const showMarkers = useCallback((markerIds) => showDetail(null, markerIds), [showDetail]);
  const closeDetail = useCallback(() => showDetail(), [showDetail]);

  function setWalkTarget(target) {
    closeDetail();
    navigation.setParams(createWalkParams(target));
  }

  function renderDetail() {
    const detailProps = {
      panelProps: { isInline: isWide, screenHeight: screenSize.height, onClose: closeDetail },
      field,
      grid,
      onNavigate: openScreen,
      onWalkTo: setWalkTarget,
    };
    if (cellIndex !== null) {
      return (
        <CellDetailSheet
          {...detailProps}
          cellIndex={cellIndex}
          layerState={layerState}
          markers={markers}
        />
      );
    }
    const selectedMarkers = markers.filter(({ id }) => selectedMarkerIds.includes(id));
    return selectedMarkers.length > 0 ? (
      <MarkerDetailSheet {...detailProps} markers={selectedMarkers} onSelectCell={showDetail} />
    ) : null;
  }

  const bottomPanelStyle = walkTarget?.buttons.length ? styles.routePanel : styles.bottomPanel;
  return (
    <View style={styles.screen} onLayout={onLayout}>
      <FieldHeader
        field={field}
        grid={grid}
        layer={layerState.layer}
        isOwner={isOwner}
        onNavigate={openScreen}
      />
      {isFullScreen ? null : <SyncBanner />}
      <View style={[styles.screen, isWide && styles.wideBody]}>
        <FieldModes
          field={field}
          grid={grid}
          layer={layerState.layer}
          layerState={isFullScreen ? layerState : null}
          modeState={modeState}
          onNavigate={openScreen}
          markers={markers}
          selectedCellIndex={cellIndex}
          selectedMarkerIds={selectedMarkerIds}
          onSelectCell={showDetail}
          onSelectMarkers={showMarkers}
          walkTarget={walkTarget}
          isMapEnlarged={isMapEnlarged}
          onEnlargeMap={isWide ? null : setIsMapEnlarged}
        />
        {isFullScreen ? null : (
          <View style={[styles.panel, isWide ? styles.sidePanel : bottomPanelStyle]}>
            <ScrollView alwaysBounceVertical={false}>
              <LayerControls
                field={field}
                layerState={layerState}
                isLegendOnly={isMapEnlarged && !isWide}
                onNavigate={openScreen}
              />
              {isWide ? renderDetail() : null}
            </ScrollView>
            <FieldActionBar field={field} onNavigate={openScreen} />
          </View>
        )}
      </View>
      {!isWide && screenSize.height > 0 ? renderDetail() : null}
    </View>
  );
}

export default withField(FieldViewScreen);

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  wideBody: { flexDirection: 'row' },
  panel: { borderColor: COLORS.inputBorder, backgroundColor: COLORS.card },
  bottomPanel: { maxHeight: '55%' },
  // Returns to the map the height that the guidance's buttons take.
  routePanel: { maxHeight: '33%' },
  sidePanel: { width: 400, borderLeftWidth: 1 },
});
