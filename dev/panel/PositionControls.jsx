import Button from '@barazda/frontend/src/components/Button';
import Chip from '@barazda/frontend/src/components/Chip';
import TextField from '@barazda/frontend/src/components/TextField';
import { SPACING } from '@barazda/frontend/src/constants/theme';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { findNearestField, movePosition, POSITION_PRESETS } from './positionPresets';
import { useSignedInFields } from './useSignedInFields';

const STEP_M = 10;
const COORDINATES_PATTERN = /^\s*(-?\d+(?:\.\d*)?)\s*[, ]\s*(-?\d+(?:\.\d*)?)\s*$/;

function parsePosition(text) {
  const [, lat, lon] = (text.match(COORDINATES_PATTERN) ?? []).map(Number);
  return Math.abs(lat) <= 85 && Math.abs(lon) <= 180 ? [lon, lat] : null;
}

export default function PositionControls({
  state: { position, headingDegrees },
  onChange,
  services,
}) {
  const fields = useSignedInFields(services);
  const [fieldId, setFieldId] = useState(null);
  const [draftText, setDraftText] = useState(null);
  const field = fields.find(({ id }) => id === fieldId) ?? findNearestField(fields, position);

  function applyPreset(preset, { id, boundary }) {
    setFieldId(id);
    onChange(preset.computePose(boundary));
  }

  function editPosition(text) {
    setDraftText(text);
    const typedPosition = parsePosition(text);
    if (typedPosition) onChange({ position: typedPosition });
  }

  return (
    <View style={styles.controls}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Field to stand at"
        contentContainerStyle={styles.row}
      >
        {fields.map((option) => (
          <Chip
            key={option.id}
            label={option.name}
            isSelected={option === field}
            onPress={() => applyPreset(POSITION_PRESETS[0], option)}
          />
        ))}
      </ScrollView>
      <View style={styles.row}>
        {POSITION_PRESETS.map((preset) => (
          <Button
            key={preset.label}
            isCompact
            variant="secondary"
            label={preset.label}
            isDisabled={!field}
            onPress={() => applyPreset(preset, field)}
            style={styles.button}
          />
        ))}
      </View>
      <Button
        isCompact
        variant="secondary"
        icon="walk"
        label={`Walk ${STEP_M} m ahead`}
        isDisabled={!position}
        onPress={() => onChange({ position: movePosition(position, headingDegrees, STEP_M) })}
      />
      <TextField
        label="Latitude, longitude"
        value={
          draftText ?? (position ? `${position[1].toFixed(6)}, ${position[0].toFixed(6)}` : '')
        }
        error={
          draftText !== null && !parsePosition(draftText) ? 'Write it as 47.1, 20.2' : undefined
        }
        onChangeText={editPosition}
        onBlur={() => setDraftText(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.small },
  row: { flexDirection: 'row', gap: SPACING.small },
  button: { flexGrow: 1 },
});
