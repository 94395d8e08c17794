import { findCurrentField } from '@barazda/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { useLocation } from '../../hooks/location/useLocation';
import { useIsScreenActive } from '../../hooks/spatial/useIsScreenActive';

const FIX_GRACE_PERIOD_MS = 5000;

/** The last fix stays while the receiver starts again, so the list does not jump on going back. */
function useRecentFix() {
  const isScreenActive = useIsScreenActive();
  const { fix } = useLocation({ isEnabled: isScreenActive });
  const [recentFix, setRecentFix] = useState(null);
  if (fix && fix !== recentFix) setRecentFix(fix);
  const isFixAwaited = isScreenActive && !fix;
  useEffect(() => {
    if (!isFixAwaited) return undefined;
    const timer = setTimeout(() => setRecentFix(null), FIX_GRACE_PERIOD_MS);
    return () => clearTimeout(timer);
  }, [isFixAwaited]);
  return recentFix;
}

/** Offers the one of `fields` that the user is in or beside, if location is already permitted. */
export default function CurrentFieldCard({ fields, onOpen }) {
  const { t } = useTranslation();
  const fix = useRecentFix();
  const match = fix && findCurrentField(fields, fix);
  if (!match) return null;
  const { field, distanceM } = match;
  return (
    <Card role="group" aria-label={t('storage.currentField.label')}>
      <ListRow
        icon="navigate"
        title={t(`storage.currentField.${distanceM > 0 ? 'beside' : 'inside'}`, {
          name: field.name,
        })}
        trailing={
          <Button isCompact label={t('storage.currentField.open')} onPress={() => onOpen(field)} />
        }
      />
    </Card>
  );
}
