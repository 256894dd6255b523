import { LIMITS } from '@tenleaf/rules/schemas';
import { Field } from '@/Components/Common';

export function NewPasswordField({ form, label = 'New password' }) {
  return (
    <Field
      control={form.control}
      name="password"
      label={label}
      kind="newPassword"
      hint={`At least ${LIMITS.password.min} characters. It also opens the parent area, so pick one your child won’t guess.`}
      {...form.enterSubmits}
    />
  );
}
