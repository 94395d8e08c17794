import { FormikProvider } from 'formik';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DrawingToolbar from '../../components/drawing/DrawingToolbar';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import KeyboardScreen from '../../components/KeyboardScreen';
import LoadingState from '../../components/LoadingState';
import { useFieldEditor } from '../../hooks/boundaries/useFieldEditor';
import { useWalkDrafts } from '../../hooks/boundaries/useWalkDrafts';
import { useFieldActions } from '../../hooks/fields/useFieldActions';
import { useDialog } from '../../hooks/useDialog';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useServices } from '../../hooks/useServices';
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
  const { createUuid } = useServices();
  const { drafts, updateDraft } = useWalkDrafts();
  const [newDraftId] = useState(() => createUuid());
  const draft = drafts.find(({ id }) => id === route.params?.draftId);
  const resumableDraft =
    draft ?? drafts.find(({ id, fieldId }) => id === newDraftId || fieldId === field?.id);
  const editor = useFieldEditor({
    field,
    draft,
    onSaved: () => closeEditor(t('fieldEditor.saved')),
    onDraftKept: () => closeEditor(t('fieldEditor.draftKeptOffline')),
  });
  const allowLeave = useDiscardGuard(editor.isDirty);

  function openWalk() {
    const params = { draftId: resumableDraft?.id ?? newDraftId, fieldId: field?.id };
    updateDraft(params.draftId, {
      details: { ...resumableDraft?.details, ...editor.changedDetails },
      baseBoundary: resumableDraft?.baseBoundary ?? field?.boundary,
    });
    // An editor that stayed open on the draft would save the track as it was before.
    if (draft) navigation.replace('BoundaryWalk', params);
    else navigation.navigate('BoundaryWalk', params);
  }

  function closeEditor(message) {
    allowLeave();
    showToast(message);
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
          editor={editor}
          hasTrack={Boolean(resumableDraft)}
          onWalk={openWalk}
        >
          <BoundaryStatus editor={editor} />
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

const ExistingFieldEditor = withField(function OwnFieldEditor(props) {
  const { t } = useTranslation();
  if (props.isOwner) return <FieldEditor {...props} />;
  return <EmptyState icon="lock-closed-outline" title={t('members.ownerEditsField')} />;
});

export default function FieldEditorScreen(props) {
  const { fieldId, draftId } = props.route.params ?? {};
  if (!useWalkDrafts().isLoaded) return <LoadingState />;
  const Editor = fieldId ? ExistingFieldEditor : FieldEditor;
  return <Editor key={draftId} {...props} />;
}

const styles = StyleSheet.create({
  wide: { flexDirection: 'row' },
  // With the keyboard open the map gives up its height first, then the toolbar.
  workspace: { flex: 1, overflow: 'hidden' },
});
