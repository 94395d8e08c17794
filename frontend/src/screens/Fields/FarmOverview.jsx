import { isLastEventOutdated, listYearSeasons } from '@barazda/core';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import MapButton from '../../components/map/MapButton';
import CropSheet from '../../components/seasons/CropSheet';
import { useFieldSearch } from '../../hooks/fields/useFieldSearch';
import { useHarvestYear } from '../../hooks/seasons/useHarvestYear';
import { useDigestRefresh } from '../../hooks/today/useDigestRefresh';
import { useSession } from '../../hooks/useSession';
import UnfinishedBatchesCard from '../Batches/UnfinishedBatchesCard';
import HeaderYearSwitch from '../Seasons/HeaderYearSwitch';
import CurrentFieldCard from './CurrentFieldCard';
import FarmBrowser from './FarmBrowser';
import FarmExportSheet from './FarmExportSheet';
import FarmSummaryCard from './FarmSummaryCard';
import OfflineStatusRow from './OfflineStatusRow';
import VerificationNotice from './VerificationNotice';
import WalkDraftsCard from './WalkDraftsCard';

export default function FarmOverview({ fields, onNavigate }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const [harvestYear, setHarvestYear] = useHarvestYear(fields);
  const search = useFieldSearch(fields, harvestYear);
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const openField = useCallback(
    (field) => onNavigate('FieldView', { fieldId: field.id }),
    [onNavigate],
  );
  useDigestRefresh(
    'outdated',
    fields.filter((field) => isLastEventOutdated(field, Date.now())),
  );

  function assignCrop(crop) {
    // The default year follows the fields' crops, and must not change between two taps.
    setHarvestYear(harvestYear);
    onNavigate('CropAssignment', { year: String(harvestYear), crop });
  }

  const cropAction = fields.some(({ ownerId }) => ownerId === user.uid) && {
    icon: 'leaf-outline',
    label: t('seasons.assign.action'),
    onPress: () => setOpenSheetName('crops'),
  };
  const actions = [
    cropAction,
    {
      icon: 'map-outline',
      label: t('fields.actions.import'),
      onPress: () => onNavigate('BoundaryImport'),
    },
    { icon: 'walk', label: t('fields.actions.walk'), onPress: () => onNavigate('BoundaryWalk') },
    {
      icon: 'share-outline',
      label: t('fields.actions.export'),
      onPress: () => setOpenSheetName('export'),
    },
  ];
  const header = (
    <>
      {fields.length > 1 ? <CurrentFieldCard fields={fields} onOpen={openField} /> : null}
      <VerificationNotice />
      <FarmSummaryCard
        fields={search.matches}
        actions={actions.filter(Boolean)}
        onUpload={fields.some((field) => field.canEdit) ? () => onNavigate('FarmUploads') : null}
      >
        <OfflineStatusRow fields={fields} onPress={() => onNavigate('Storage')} />
      </FarmSummaryCard>
      <UnfinishedBatchesCard />
      <WalkDraftsCard onNavigate={onNavigate} />
    </>
  );

  return (
    <>
      <HeaderYearSwitch harvestYear={harvestYear} onChange={setHarvestYear} />
      <FarmBrowser
        search={search}
        header={header}
        mapControls={cropAction ? <MapButton {...cropAction} /> : null}
        onPressField={openField}
      />
      <CropSheet
        isOpen={openSheetName === 'crops'}
        title={t('seasons.assign.question', { harvestYear })}
        onSelect={assignCrop}
        onClose={closeSheet}
      />
      <FarmExportSheet
        isOpen={openSheetName === 'export'}
        fields={search.matches.map((field) => ({
          ...field,
          crop: listYearSeasons(field, harvestYear)[0]?.crop,
        }))}
        onOpenDiary={() => onNavigate('Export')}
        onClose={closeSheet}
      />
    </>
  );
}
