import { signUpSchema } from '@tenleaf/rules/schemas';
import { FormScreen } from '@/Components/Account/FormScreen';
import { Intro } from '@/Components/Account/Intro';
import { NewPasswordField } from '@/Components/Account/NewPasswordField';
import { SubmitButton } from '@/Components/Account/SubmitButton';
import { Card, Field, ListRow } from '@/Components/Common';
import { useServerForm } from '@/hooks/useServerForm';
import { useServices } from '@/hooks/useServices';
import { useAuthStore } from '@/stores/authStore';

export function SignUp({ navigation, route }) {
  const { api } = useServices();
  const signIn = useAuthStore((auth) => auth.signIn);
  const form = useServerForm({
    schema: signUpSchema,
    defaultValues: { email: route.params?.email ?? '', password: '' },
    send: (credentials) => signIn(api.signUp(credentials)),
  });

  return (
    <FormScreen footer={<SubmitButton form={form} title="Create account" />}>
      <Intro title="Welcome">One account for the whole family. Children don’t need a login.</Intro>
      <Field
        control={form.control}
        name="email"
        label="Email"
        kind="email"
        {...form.enterMovesTo('password')}
      />
      <NewPasswordField form={form} label="Password" />
      <Card>
        <ListRow
          icon="shield-checkmark-outline"
          title="No ads, no tracking"
          subtitle="Read what we keep, and why"
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
    </FormScreen>
  );
}
