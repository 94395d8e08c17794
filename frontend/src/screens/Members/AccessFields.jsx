import { INVITATION_ROLES } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import ChoicePicker from '../../components/ChoicePicker';
import ErrorBanner from '../../components/ErrorBanner';
import ProgressBar from '../../components/ProgressBar';
import { useOwnFields } from '../../hooks/members/useTeam';
import FieldPicker from '../Fields/FieldPicker';

/** The role and fields of a `useInvitationForm`, with its progress and error. */
export default function AccessFields({ formik, progress, error }) {
  const { t } = useTranslation();
  const fields = useOwnFields();
  const { values, errors, submitCount, isSubmitting, setFieldValue } = formik;
  return (
    <>
      <ChoicePicker
        label={t('team.role')}
        hint={t(`team.rights.${values.role}`)}
        options={INVITATION_ROLES.map((value) => ({ value, label: t(`members.roles.${value}`) }))}
        value={values.role}
        onChange={(role) => setFieldValue('role', role)}
      />
      <ChoicePicker
        label={t('team.scope')}
        options={[
          { value: true, label: t('team.allFields') },
          { value: false, label: t('team.chosenFields') },
        ]}
        value={values.hasAllFields}
        onChange={(hasAllFields) => setFieldValue('hasAllFields', hasAllFields)}
      />
      {values.hasAllFields ? null : (
        <FieldPicker
          label={t('team.chosenFields')}
          fields={fields}
          selectedIds={values.fieldIds}
          onChange={(fieldIds) => setFieldValue('fieldIds', fieldIds)}
          error={submitCount > 0 && errors.fieldIds ? t(`errors.${errors.fieldIds}`) : undefined}
        />
      )}
      <ErrorBanner error={error} />
      {isSubmitting && progress > 0 ? (
        <ProgressBar label={t('members.invite.progress')} progress={progress} />
      ) : null}
    </>
  );
}
