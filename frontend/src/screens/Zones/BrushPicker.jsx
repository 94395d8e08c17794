import { useTranslation } from 'react-i18next';
import ChoicePicker from '../../components/ChoicePicker';
import Icon from '../../components/Icon';
import { PAN_TOOL } from '../../hooks/zones/usePainting';

/** Chooses the zone that a `usePainting` result paints. */
export default function BrushPicker({ painting: { zoneMap, tool, setTool } }) {
  const { t } = useTranslation();
  const zoneOptions = zoneMap.zones.map(({ color }, zoneIndex) => ({
    value: zoneIndex,
    label: t('zones.label', { number: zoneIndex + 1 }),
    icon: <Icon name="ellipse" size={17} color={color} />,
  }));
  return (
    <ChoicePicker
      isLabelHidden
      label={t('zones.editor.brush')}
      hint={t('zones.editor.brushHint')}
      options={[
        ...zoneOptions,
        { value: PAN_TOOL, label: t('zones.editor.pan'), icon: 'hand-left-outline' },
      ]}
      value={tool}
      onChange={setTool}
    />
  );
}
