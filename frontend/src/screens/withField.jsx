import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState';
import LoadingState from '../components/LoadingState';
import { useField } from '../hooks/fields/useField';
import { useErrorMessage } from '../hooks/useErrorMessage';

/** Gives `Screen` the `field`, `grid` and `isOwner` of the route's `fieldId`, once they exist. */
export default function withField(Screen) {
  return function FieldScreen(props) {
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const { field, grid, isOwner, status, error } = useField(props.route.params.fieldId);
    if (status === 'loading') return <LoadingState />;
    if (status === 'ready')
      return <Screen {...props} field={field} grid={grid} isOwner={isOwner} />;
    return (
      <EmptyState
        icon="lock-closed-outline"
        tone="warning"
        title={t('fieldView.unavailable.title')}
        hint={status === 'missing' ? t('fieldView.unavailable.hint') : getErrorMessage(error)}
        actionLabel={t('fieldView.unavailable.action')}
        onAction={props.navigation.popToTop}
      />
    );
  };
}
