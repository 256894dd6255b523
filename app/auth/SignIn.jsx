import { signInSchema } from '@tenleaf/rules/schemas';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ErrorNotice,
  Field,
  Notice,
  Screen,
  Sprout,
  Text,
  TextLink,
} from '@/Components/Common';
import { useServerForm } from '@/hooks/useServerForm';
import { useServices } from '@/hooks/useServices';
import { useAuthStore } from '@/stores/authStore';
import { fontSizes, space } from '@/theme';

const FAREWELLS = {
  refused: 'Please sign in again. Any practice on this device is safe, and is sent when you do.',
  deleted: 'Your account is deleted. Thank you for practicing with us.',
};

export function SignIn({ navigation }) {
  const { api } = useServices();
  const signIn = useAuthStore((auth) => auth.signIn);
  const farewell = useAuthStore((auth) => FAREWELLS[auth.signedOutBecause]);
  const form = useServerForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    send: (credentials) => signIn(api.signIn(credentials)),
  });
  const open = (screen) => navigation.navigate(screen, { email: form.getValues('email') });

  return (
    <Screen contentStyle={styles.content}>
      <View style={styles.brand}>
        <Sprout size={92} />
        <Text variant="display" role="heading" style={styles.name}>
          Tenleaf
        </Text>
        <Text color="muted" center>
          Ten calm problems, at the right level.
        </Text>
      </View>
      {farewell && <Notice message={farewell} />}
      <Field
        control={form.control}
        name="email"
        label="Email"
        kind="email"
        {...form.enterMovesTo('password')}
      />
      <Field
        control={form.control}
        name="password"
        label="Password"
        kind="password"
        {...form.enterSubmits}
      />
      <ErrorNotice plain error={form.error} />
      <Button title="Sign in" busy={form.busy} onPress={form.submit} style={styles.submit} />
      <View style={styles.links}>
        <TextLink title="Forgot password?" onPress={() => open('ForgotPassword')} />
        <TextLink title="Create an account" onPress={() => open('SignUp')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  brand: {
    flexGrow: 1,
    maxHeight: 380,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  name: { fontSize: fontSizes.brand, lineHeight: fontSizes.brand * 1.25, marginTop: space.xs },
  submit: { marginTop: space.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
