import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { useFieldOwner } from '../../hooks/members/useFieldOwner';

/** A member's part of the field menu. */
export default function SharedFieldRows({ field, onLeave }) {
  const { t } = useTranslation();
  const owner = useFieldOwner(field);
  return (
    <>
      {owner ? (
        <ListRow
          icon="person-outline"
          tone="info"
          title={t('members.sharedBy', { name: owner.name })}
          subtitle={owner.name === owner.email ? null : owner.email}
        />
      ) : null}
      <ListRow
        icon="exit-outline"
        tone="error"
        title={t('members.leave.action')}
        trailing={null}
        onPress={onLeave}
      />
    </>
  );
}
