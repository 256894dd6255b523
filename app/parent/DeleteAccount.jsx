import { object, string } from 'yup';
import { EXPORT_FILE } from '@/Components/Account/ExportRow';
import { FormScreen } from '@/Components/Account/FormScreen';
import { SubmitButton } from '@/Components/Account/SubmitButton';
import { Card, Field, ListRow, Notice, Text } from '@/Components/Common';
import { useServerForm } from '@/hooks/useServerForm';
import { useServices } from '@/hooks/useServices';
import { useSync } from '@/hooks/useSync';
import { forgetSavedFile } from '@/services/saveFile';
import { useAuthStore } from '@/stores/authStore';

const WORD = 'DELETE';
const schema = object({
  confirmation: string().trim().uppercase().oneOf([WORD], `Type the word ${WORD} to go ahead.`),
});

export function DeleteAccount() {
  const { api, slotStore } = useServices();
  const sync = useSync();
  const signOutAfter = useAuthStore((auth) => auth.signOutAfter);

  async function clearDevice() {
    await sync.forgetFamily();
    forgetSavedFile(EXPORT_FILE);
  }

  const form = useServerForm({
    schema,
    defaultValues: { confirmation: '' },
    send: () => signOutAfter(api.deleteAccount().then(clearDevice), 'deleted'),
  });

  return (
    <FormScreen
      title="Delete account"
      footer={<SubmitButton form={form} title="Delete everything" variant="danger" />}
    >
      <Text color="muted">
        This can’t be undone. To keep a copy, export your data in Settings first.
      </Text>
      <Card title="What is erased">
        <ListRow
          icon="people-outline"
          tone="error"
          title="Every child’s profile"
          subtitle="With all sessions, answers and results"
        />
        <ListRow
          icon="person-outline"
          tone="error"
          title="Your account"
          subtitle="With your slots and feedback"
        />
      </Card>
      <Field
        control={form.control}
        name="confirmation"
        label={`Type ${WORD} to confirm`}
        kind="private"
        autoCapitalize="characters"
        {...form.enterSubmits}
      />
      {slotStore && (
        <Notice
          tone="amber"
          message="This doesn’t cancel payments. Cancel your slots in the store too."
        />
      )}
    </FormScreen>
  );
}
