import { signInSchema } from '@barazda/core';
import { FormikProvider, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import FormTextField from '../../components/FormTextField';
import IconButton from '../../components/IconButton';
import { useAuth } from '../../hooks/account/useAuth';

export default function SignInForm() {
  const { t } = useTranslation();
  const { signIn } = useAuth();
  const passwordInput = useRef(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const form = useFormik({
    initialValues: { email: '', password: '' },
    validationSchema: signInSchema,
    async onSubmit({ email, password }, { setStatus }) {
      setStatus(null);
      await signIn(email.trim(), password).catch(setStatus);
    },
  });
  return (
    <FormikProvider value={form}>
      <FormTextField
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current.focus()}
      />
      <FormTextField
        ref={passwordInput}
        name="password"
        label={t('signIn.password')}
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isPasswordVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <ErrorBanner error={form.status} />
      <Button
        label={t('signIn.title')}
        variant="lime"
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </FormikProvider>
  );
}
