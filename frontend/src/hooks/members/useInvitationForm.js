import { accessSchema, parseEmailList } from '@barazda/core';
import { useFormik } from 'formik';
import { useState } from 'react';
import { invitePeople, restrictPerson } from '../../services/members/team';
import { useDiscardGuard } from '../useDiscardGuard';
import { useSession } from '../useSession';
import { useTeamRefresh } from './useTeam';

/**
 * A Formik form that adds `access` for the typed addresses. With a `person` of the team it replaces
 * that person's access instead. `onSaved` receives the addresses.
 */
export function useInvitationForm({ person, access, onSaved }) {
  const session = useSession();
  const refreshTeam = useTeamRefresh();
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState(null);

  async function saveAccess(values, { resetForm }) {
    const emails = parseEmailList(values.emails);
    setFailure(null);
    try {
      // Without a role, a member's read-only fields stay read-only.
      const role = person?.role === 'member' && values.role === 'member' ? undefined : values.role;
      await invitePeople(session, { ...values, emails, role }, setProgress);
      if (person && !values.hasAllFields)
        await restrictPerson(session, person.email, values.fieldIds);
      resetForm();
      if (person) allowLeave();
      onSaved(emails);
    } catch (error) {
      setFailure({ error, emails: values.emails });
    }
    refreshTeam();
  }

  const formik = useFormik({
    initialValues: { emails: person?.email ?? '', role: person?.role ?? 'member', ...access },
    validationSchema: accessSchema,
    onSubmit: saveAccess,
  });
  const allowLeave = useDiscardGuard(formik.dirty);

  const error = failure?.emails === formik.values.emails ? failure.error : null;
  return { formik, progress, error, allowLeave };
}
