import { useTranslation } from 'react-i18next';
import Badge from '../Badge';

const BADGE_PROPS = {
  pending: { tone: 'warning', icon: 'time-outline' },
  failed: { tone: 'error', icon: 'alert-circle' },
  superseded: { tone: 'warning', icon: 'warning' },
  replaced: { tone: 'warning', icon: 'warning' },
};

/** Renders nothing for a synced record. */
export default function SyncBadge({ syncStatus, style }) {
  const { t } = useTranslation();
  if (!BADGE_PROPS[syncStatus]) return null;
  return (
    <Badge label={t(`sync.status.${syncStatus}`)} style={style} {...BADGE_PROPS[syncStatus]} />
  );
}
