import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { RADII } from '../../constants/theme';
import { useFieldSearch } from '../../hooks/fields/useFieldSearch';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import FarmExportSheet from './FarmExportSheet';
import FarmMap from './FarmMap';
import FarmSummaryCard from './FarmSummaryCard';
import FieldList from './FieldList';
import FieldsToolbar from './FieldsToolbar';
import VerificationNotice from './VerificationNotice';
import WalkDraftsCard from './WalkDraftsCard';

/** The list and the farm map: side by side on a wide screen, otherwise one at a time. */
export default function FarmOverview({ fields, onNavigate }) {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  const search = useFieldSearch(fields);
  const [isMapSelected, setIsMapSelected] = useState(false);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const openField = useCallback(
    (field) => onNavigate('FieldView', { fieldId: field.id }),
    [onNavigate],
  );

  const map = <FarmMap fields={fields} search={search} onOpenField={openField} />;
  const header = (
    <>
      <VerificationNotice />
      <FarmSummaryCard
        fields={search.matches}
        onImport={() => onNavigate('BoundaryImport')}
        onWalk={() => onNavigate('BoundaryWalk')}
        onExport={() => setIsExportOpen(true)}
      />
      <WalkDraftsCard onNavigate={onNavigate} />
    </>
  );

  return (
    <View style={styles.columns}>
      <View style={isWideLayout ? styles.sidebar : styles.column}>
        <FieldsToolbar search={search}>
          {isWideLayout ? null : (
            <Button
              isCompact
              variant="secondary"
              icon={isMapSelected ? 'list' : 'map-outline'}
              label={isMapSelected ? t('fields.map.showList') : t('fields.map.showMap')}
              onPress={() => setIsMapSelected(!isMapSelected)}
              style={styles.toggle}
            />
          )}
        </FieldsToolbar>
        {isMapSelected && !isWideLayout ? (
          map
        ) : (
          <FieldList search={search} header={header} onOpenField={openField} />
        )}
      </View>
      {isWideLayout ? map : null}
      <FarmExportSheet
        isOpen={isExportOpen}
        fields={search.matches}
        onOpenDiary={() => onNavigate('Export')}
        onClose={() => setIsExportOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  sidebar: { width: 420 },
  toggle: { borderRadius: RADII.pill },
});
