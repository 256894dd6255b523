import { useMutation } from '@tanstack/react-query';
import { forgotPasswordSchema, LIMITS, resetPasswordSchema } from '@tenleaf/rules/schemas';
import { useState } from 'react';
import { FormScreen } from '@/Components/Account/FormScreen';
import { Intro } from '@/Components/Account/Intro';
import { NewPasswordField } from '@/Components/Account/NewPasswordField';
import { SubmitButton } from '@/Components/Account/SubmitButton';
import { ErrorNotice, Field, Notice, TextLink } from '@/Components/Common';
import { useServerForm } from '@/hooks/useServerForm';
import { useServices } from '@/hooks/useServices';
import { useAuthStore } from '@/stores/authStore';

function AskForCode({ email, isOwnEmail, onBack, onSent }) {
  const { api } = useServices();
  const form = useServerForm({
    schema: forgotPasswordSchema,
    defaultValues: { email },
    send: (values) => api.forgotPassword(values.email),
    onSuccess: (_reply, values) => onSent(values.email),
  });

  return (
    <FormScreen onBack={onBack} footer={<SubmitButton form={form} title="Email me a code" />}>
      <Intro title="Forgot your password?">
        It happens. We’ll email you a code, so you can choose a new one.
      </Intro>
      <Field
        control={form.control}
        name="email"
        label="Email"
        kind="email"
        readOnly={isOwnEmail}
        {...form.enterSubmits}
      />
    </FormScreen>
  );
}

function ChooseNewPassword({ email, onBack, onReset }) {
  const { api } = useServices();
  const signIn = useAuthStore((auth) => auth.signIn);
  const resend = useMutation({ mutationFn: () => api.forgotPassword(email) });
  const form = useServerForm({
    schema: resetPasswordSchema,
    defaultValues: { email, code: '', password: '' },
    send: (reset) => signIn(api.resetPassword(reset)),
    onSuccess: onReset,
  });

  return (
    <FormScreen onBack={onBack} footer={<SubmitButton form={form} title="Set new password" />}>
      <Intro title="Check your email">
        If {email} has an account, a code is on its way. It works for 10 minutes.
      </Intro>
      <Field
        control={form.control}
        name="code"
        label={`${LIMITS.resetCode.length}-digit code`}
        kind="code"
        autoFocus
        {...form.enterMovesTo('password')}
      />
      <NewPasswordField form={form} />
      <TextLink
        title="Send a new code"
        disabled={resend.isPending}
        onPress={() => resend.mutate()}
      />
      {resend.isSuccess && <Notice tone="mint" message="Sent. Use the code in the newest email." />}
      <ErrorNotice error={resend.error} />
    </FormScreen>
  );
}

/** Reached from Sign in, or from the gate, where only the signed-in parent's address will do. */
export function ForgotPassword({ navigation, route }) {
  const ownEmail = useAuthStore((auth) => auth.parent?.email);
  const [email, setEmail] = useState(ownEmail ?? route.params?.email ?? '');
  const [codeSent, setCodeSent] = useState(false);

  if (codeSent) {
    return (
      <ChooseNewPassword
        email={email}
        onBack={() => setCodeSent(false)}
        onReset={() => ownEmail && navigation.goBack()}
      />
    );
  }
  return (
    <AskForCode
      email={email}
      isOwnEmail={Boolean(ownEmail)}

      onSent={(sentTo) => {
        setEmail(sentTo);
        setCodeSent(true);
      }}
    />
  );
}
