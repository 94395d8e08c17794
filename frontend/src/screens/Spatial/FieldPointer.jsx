import { computeInteriorPoint, findDirectionToPoint } from '@barazda/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import DirectionArrow from '../../components/spatial/DirectionArrow';
import OverlayPill from '../../components/spatial/OverlayPill';
import { COLORS } from '../../constants/theme';

/** Points from the middle of the picture towards a field that is out of view. */
export default function FieldPointer({ boundary, camera }) {
  const { t } = useTranslation();
  const center = useMemo(() => computeInteriorPoint(boundary), [boundary]);
  return (
    <View style={[StyleSheet.absoluteFill, styles.pointer]}>
      <Svg width={72} height={72} viewBox="-14 -14 28 28">
        <DirectionArrow
          testID="ar-field-arrow"
          angleDegrees={Math.round(findDirectionToPoint(center, camera))}
          fill={COLORS.lime}
          stroke={COLORS.header}
        />
      </Svg>
      <OverlayPill icon="scan-outline" text={t('spatial.ar.fieldDirection')} />
    </View>
  );
}

const styles = StyleSheet.create({
  pointer: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
