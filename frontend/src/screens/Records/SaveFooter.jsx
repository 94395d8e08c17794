import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';

/** The button that submits an entry's or a job's form, under the reason why it is not saved. */
export default function SaveFooter({ error, isPlan, ...buttonProps }) {
  const { t } = useTranslation();
  const { submitCount, isValid, submitForm } = useFormikContext();
  return (
    <>
      <ErrorBanner error={error} />
      {submitCount > 0 && !isValid ? (
        <Banner tone="warning" message={t('records.editor.checkFields')} />
      ) : null}
      <Button
        label={t(isPlan ? 'jobs.plan.save' : 'common.save')}
        icon="checkmark"
        onPress={submitForm}
        {...buttonProps}
      />
    </>
  );
}
