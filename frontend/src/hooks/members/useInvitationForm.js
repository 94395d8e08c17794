import { invitationSchema } from '@barazda/core';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { inviteToFields } from '../../services/members/memberships';
import { useDialog } from '../useDialog';
import { useDiscardGuard } from '../useDiscardGuard';
import { useSession } from '../useSession';

/** A Formik form that invites `email` to `fieldId` and to the `otherFieldIds`. */
export function useInvitationForm(fieldId) {
  const { t } = useTranslation();
  const session = useSession();
  const { showToast } = useDialog();
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState(null);

  async function submitInvitation(values, { resetForm }) {
    setFailure(null);
    try {
      const count = await inviteToFields(session, {
        email: values.email,
        fieldIds: [fieldId, ...values.otherFieldIds],
        onProgress: setProgress,
      });
      resetForm();
      showToast(t('members.invite.done', { count }));
    } catch (error) {
      setFailure({ error, email: values.email });
    }
  }

  const formik = useFormik({
    initialValues: { email: '', otherFieldIds: [] },
    validationSchema: invitationSchema,
    onSubmit: submitInvitation,
  });
  useDiscardGuard(formik.values.email !== '');

  return { formik, progress, error: failure?.email === formik.values.email ? failure.error : null };
}
