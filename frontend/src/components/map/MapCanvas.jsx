import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { MAP_OVERSCAN_PX } from '../../constants/map';

/** An Svg in the viewport's pixel coordinates that extends past the view by the overscan margin. */
export default function MapCanvas({ viewport, children }) {
  const width = viewport.width + 2 * MAP_OVERSCAN_PX;
  const height = viewport.height + 2 * MAP_OVERSCAN_PX;
  const viewBox = [-MAP_OVERSCAN_PX, -MAP_OVERSCAN_PX, width, height].join(' ');
  return (
    <View style={styles.canvas}>
      <Svg width={width} height={height} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', left: -MAP_OVERSCAN_PX, top: -MAP_OVERSCAN_PX },
});
