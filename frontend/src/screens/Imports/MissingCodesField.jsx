import { MAX_MISSING_CODE_LENGTH, MAX_MISSING_CODES } from '@barazda/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import IconButton from '../../components/IconButton';
import TextField from '../../components/TextField';
import { SPACING } from '../../constants/theme';

export default function MissingCodesField({ codes, onChange }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  // Also on blur: a code that is typed but not added would otherwise be imported as readings.
  function addCode() {
    const code = text.trim();
    setText('');
    if (code && !codes.includes(code)) onChange([...codes, code]);
  }

  return (
    <>
      <TextField
        label={t('mapping.settings.missingCode')}
        hint={t('mapping.settings.missingCodeHint')}
        value={text}
        editable={codes.length < MAX_MISSING_CODES}
        maxLength={MAX_MISSING_CODE_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        trailing={<IconButton icon="add" label={t('mapping.settings.addCode')} onPress={addCode} />}
        onChangeText={setText}
        onSubmitEditing={addCode}
        onBlur={addCode}
      />
      {codes.length > 0 ? (
        <View style={styles.codes}>
          {codes.map((code) => (
            <Chip
              key={code}
              role="button"
              icon="close"
              label={code}
              aria-label={t('mapping.settings.removeCode', { code })}
              onPress={() => onChange(codes.filter((otherCode) => otherCode !== code))}
            />
          ))}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  codes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
});
