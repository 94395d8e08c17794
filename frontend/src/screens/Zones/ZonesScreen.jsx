import { MAPPED_SOURCES } from '@barazda/core';
import ScrollScreen from '../../components/ScrollScreen';
import { useLayerContext } from '../../hooks/layers/useLayerContext';
import Columns, { COLUMNS_PAGE_STYLE } from '../Analysis/Columns';
import withField from '../withField';
import SavedZonesCard from './SavedZonesCard';
import StabilityCard from './StabilityCard';

function ZonesScreen({ field }) {
  const layerInputs = useLayerContext(field, MAPPED_SOURCES);
  return (
    <ScrollScreen contentStyle={COLUMNS_PAGE_STYLE}>
      <Columns>
        <SavedZonesCard field={field} />
        <StabilityCard layerInputs={layerInputs} />
      </Columns>
    </ScrollScreen>
  );
}

export default withField(ZonesScreen);
