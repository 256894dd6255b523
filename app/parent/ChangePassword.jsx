import { changePasswordSchema } from '@tenleaf/rules/schemas';
import { Finished } from '@/Components/Account/Finished';
import { FormScreen } from '@/Components/Account/FormScreen';
import { NewPasswordField } from '@/Components/Account/NewPasswordField';
import { SubmitButton } from '@/Components/Account/SubmitButton';
import { Field, Text } from '@/Components/Common';
import { useServerForm } from '@/hooks/useServerForm';
import { useServices } from '@/hooks/useServices';

export function ChangePassword() {
  const { api } = useServices();
  const form = useServerForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', password: '' },
    send: api.changePassword,
  });

  if (form.sent) {
    return (
      <Finished title="Password changed" message="Your other devices will ask for the new one." />
    );
  }
  return (
    <FormScreen
      title="Change password"
      footer={<SubmitButton form={form} title="Save new password" />}
    >
      <Text color="muted">This device stays signed in. Any others are signed out.</Text>
      <Field
        control={form.control}
        name="currentPassword"
        label="Current password"
        kind="password"
        {...form.enterMovesTo('password')}
      />
      <NewPasswordField form={form} />
    </FormScreen>
  );
}
