import { FormikProvider } from 'formik';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DrawingToolbar from '../../components/drawing/DrawingToolbar';
import IconButton from '../../components/IconButton';
import KeyboardScreen from '../../components/KeyboardScreen';
import { useFieldActions } from '../../hooks/fields/useFieldActions';
import { useFieldEditor } from '../../hooks/boundaries/useFieldEditor';
import { useDialog } from '../../hooks/useDialog';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import withField from '../withField';
import BoundaryMap from './BoundaryMap';
import BoundaryStatus from './BoundaryStatus';
import FieldDetailsForm from './FieldDetailsForm';

function DeleteFieldButton({ field, onDeleted }) {
  const { t } = useTranslation();
  const { confirmAndDeleteField } = useFieldActions();
  async function deleteField() {
    if (await confirmAndDeleteField(field)) onDeleted();
  }
  return (
    <IconButton
      variant="header"
      icon="trash-outline"
      label={t('fieldView.menu.delete')}
      onPress={deleteField}
    />
  );
}

function FieldEditor({ navigation, route, field }) {
  const { t } = useTranslation();
  const { showToast } = useDialog();
  const isWide = useIsWideLayout();
  const editor = useFieldEditor({ field, onSaved: closeAfterSaving });
  const allowLeave = useDiscardGuard(editor.isDirty);

  function closeAfterSaving() {
    allowLeave();
    showToast(t('fieldEditor.saved'));
    if (field) navigation.goBack();
    else navigation.popToTop();
  }

  useLayoutEffect(() => {
    if (!field) return;
    function closeAfterDeleting() {
      allowLeave();
      navigation.popToTop();
    }
    navigation.setOptions({
      title: t('fieldEditor.editTitle'),
      headerRight: () => <DeleteFieldButton field={field} onDeleted={closeAfterDeleting} />,
    });
  }, [allowLeave, field, navigation, t]);

  return (
    <KeyboardScreen style={isWide && styles.wide}>
      <View style={styles.workspace}>
        <BoundaryMap
          field={field}
          drawing={editor.drawing}
          validation={editor.validation}
          walkedBoundary={route.params?.walkedBoundary}
          searchResult={route.params?.searchResult}
        >
          <BoundaryStatus
            hasBoundary={Boolean(editor.drawing.geometry)}
            validation={editor.validation}
            saveError={editor.saveError}
          />
        </BoundaryMap>
        <DrawingToolbar drawing={editor.drawing} canAddHoles />
      </View>
      <FormikProvider value={editor.form}>
        <FieldDetailsForm
          isWide={isWide}
          isSaving={editor.isSaving}
          onSubmit={editor.submitField}
        />
      </FormikProvider>
    </KeyboardScreen>
  );
}

const ExistingFieldEditor = withField(FieldEditor);

export default function FieldEditorScreen(props) {
  return props.route.params?.fieldId ? (
    <ExistingFieldEditor {...props} />
  ) : (
    <FieldEditor {...props} />
  );
}

const styles = StyleSheet.create({
  wide: { flexDirection: 'row' },
  // With the keyboard open the map gives up its height first, then the toolbar.
  workspace: { flex: 1, overflow: 'hidden' },
});
