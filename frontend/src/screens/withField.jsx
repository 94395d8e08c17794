import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState';
import LoadingState from '../components/LoadingState';
import { useField } from '../hooks/fields/useField';
import { useErrorMessage } from '../hooks/useErrorMessage';
import HeaderTitle from './HeaderTitle';

/**
 * Gives `Screen` the `field`, `grid`, `isOwner` and `canEdit` of the route's `fieldId`, once they
 * exist, and names the field in its header.
 * A screen that `isEditor` does not open for a viewer, and once open it keeps its form and text
 * even if the user loses access.
 */
export default function withField(Screen, { isEditor = false } = {}) {
  return function FieldScreen(props) {
    const { navigation, route } = props;
    const { t } = useTranslation();
    const getErrorMessage = useErrorMessage();
    const { field, grid, isOwner, status, error } = useField(route.params.fieldId);
    const [fieldProps, setFieldProps] = useState(null);
    const isReadOnly = isEditor && status === 'ready' && !field.canEdit;
    const isReady = status === 'ready' && !isReadOnly;
    if (isReady && (fieldProps?.field !== field || fieldProps.grid !== grid)) {
      setFieldProps({ field, grid, isOwner, canEdit: field.canEdit });
    }

    // Field view has the name as its title.
    const subtitle = route.name === 'FieldView' ? null : fieldProps?.field.name;
    useLayoutEffect(() => {
      if (!subtitle) return;
      navigation.setOptions({
        headerTitle: ({ children }) => <HeaderTitle title={children} subtitle={subtitle} />,
      });
    }, [navigation, subtitle]);

    if (fieldProps && (isReady || isEditor)) {
      return <Screen {...props} {...fieldProps} />;
    }
    if (isReady || status === 'loading') return <LoadingState />;
    const keyPrefix = isReadOnly ? 'members.readOnly' : 'fieldView.unavailable';
    return (
      <EmptyState
        icon="lock-closed-outline"
        tone="warning"
        title={t(`${keyPrefix}.title`)}
        hint={status === 'error' ? getErrorMessage(error) : t(`${keyPrefix}.hint`)}
        actionLabel={t('fieldView.unavailable.action')}
        onAction={navigation.popToTop}
      />
    );
  };
}
