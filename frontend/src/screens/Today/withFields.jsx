import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import FarmLoader from '../Fields/FarmLoader';

/** Gives `Screen` the user's `fields`, once there is at least one. */
export default function withFields(Screen) {
  return function FarmScreen(props) {
    const { t } = useTranslation();
    const emptyState = (
      <EmptyState
        icon="today-outline"
        title={t('today.noFields.title')}
        hint={t('today.noFields.hint')}
        actionLabel={t('batches.action')}
        onAction={() => props.navigation.navigate('FarmUploads', {})}
      />
    );
    return (
      <FarmLoader>
        {(fields) => (fields.length > 0 ? <Screen {...props} fields={fields} /> : emptyState)}
      </FarmLoader>
    );
  };
}
