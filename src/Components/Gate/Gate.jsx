import { useNetInfo } from '@react-native-community/netinfo';
import { useNavigation } from '@react-navigation/native';
import { signInSchema } from '@tenleaf/rules/schemas';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormScreen } from '@/Components/Account/FormScreen';
import { SubmitButton } from '@/Components/Account/SubmitButton';
import { Button, Card, Field, IconBadge, Notice, Text, TextLink } from '@/Components/Common';
import { useServerForm } from '@/hooks/useServerForm';
import { useServices } from '@/hooks/useServices';
import { ApiError } from '@/services/api/apiError';
import { useAuthStore } from '@/stores/authStore';
import { fontSizes, sizes, space } from '@/theme';
import { newGateSum, solvesGateSum } from './gateSum';

/** Its button scrolls with the rest: pinned above a small phone's keyboard, it would hide the sum. */
function GateStep({ step, children }) {
  const navigation = useNavigation();
  const { isConnected } = useNetInfo();
  const aside = (
    <Text variant="caption" style={styles.step}>
      Step {step} of 2
    </Text>
  );
  return (
    <FormScreen title="Parents only" onBack={navigation.popToTop} aside={aside}>
      {isConnected === false && (
        <Notice
          tone="sky"
          icon="cloud-offline-outline"
          message="The parent area needs a connection. Practice still works without one."
        />
      )}
      {children}
    </FormScreen>
  );
}

function SumStep({ isInterruption, onSolved }) {
  const [sum, setSum] = useState(() => newGateSum());
  const { control, getValues, setError, setValue } = useForm({
    defaultValues: { answer: '' },
    mode: 'onChange',
  });

  function check() {
    const typed = getValues('answer');
    if (solvesGateSum(sum, typed)) return onSolved();
    if (!typed.trim()) return setError('answer', { message: 'Type the answer first.' });
    setSum(newGateSum(sum));
    setValue('answer', '');
    setError('answer', { message: 'That’s not it. Here is a new one.' }, { shouldFocus: true });
  }

  return (
    <GateStep step={1}>
      {isInterruption && (
        <Notice
          icon="time-outline"
          message="It’s been a while, so we need to check it’s you. You’ll come right back to where you were."
        />
      )}
      <Card style={styles.card}>
        <Text variant="small">Solve this to continue</Text>
        <Text variant="display" aria-live="polite" style={styles.sum}>
          {`${sum.first} × ${sum.second}`}
        </Text>
      </Card>
      <Field
        control={control}
        name="answer"
        label="Answer"
        kind="private"
        hint="In digits or in words."
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={check}
      />
      <Button title="Continue" onPress={check} />
    </GateStep>
  );
}

function blamePassword(error) {
  if (error.code !== 'wrongCredentials') throw error;
  throw new ApiError({ code: error.code, fields: { password: 'That isn’t the right password.' } });
}

function PasswordStep() {
  const navigation = useNavigation();
  const { api } = useServices();
  const signIn = useAuthStore((auth) => auth.signIn);
  const email = useAuthStore((auth) => auth.parent?.email);
  const form = useServerForm({
    schema: signInSchema,
    defaultValues: { email, password: '' },
    send: (credentials) => signIn(api.signIn(credentials)).catch(blamePassword),
  });

  return (
    <GateStep step={2}>
      <Card style={styles.card}>
        <IconBadge name="lock-closed-outline" size={sizes.field} />
        <Text variant="small" center>
          Now the password for{'\n'}
          <Text variant="strong">{email}</Text>
        </Text>
      </Card>
      <Field
        control={form.control}
        name="password"
        label="Password"
        kind="password"
        autoFocus
        {...form.enterSubmits}
      />
      <SubmitButton form={form} title="Unlock" icon="lock-open-outline" />
      <TextLink title="Forgot password?" onPress={() => navigation.navigate('ForgotPassword')} />
    </GateStep>
  );
}

/** A sum that turns a young child away, then the password, which turns an older one away. */
export function Gate({ isInterruption }) {
  const [solved, setSolved] = useState(false);
  if (solved) return <PasswordStep />;
  return <SumStep isInterruption={isInterruption} onSolved={() => setSolved(true)} />;
}

const styles = StyleSheet.create({
  step: { marginRight: space.md },
  card: { alignItems: 'center', gap: space.sm, paddingVertical: space.xl },
  sum: { fontSize: fontSizes.sum, lineHeight: fontSizes.sum * 1.25 },
});
