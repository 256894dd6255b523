import { useMutation } from '@tanstack/react-query';
import { childSchema } from '@tenleaf/rules/schemas';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '@/Components/Account/FormScreen';
import { Button, Confirm, ErrorNotice, IconButton } from '@/Components/Common';
import { ChildFields } from '@/Components/Family/ChildFields';
import { changesTo, describeChanges, profileOf } from '@/Components/Family/profileChanges';
import { useFamilyChanges } from '@/hooks/useFamilyChanges';
import { useLeaveQuestion } from '@/hooks/useLeaveQuestion';
import { useServerForm } from '@/hooks/useServerForm';

export function EditChild({ navigation, route }) {
  const { child } = route.params;
  const { updateChild, deleteChild } = useFamilyChanges();
  const [asking, setAsking] = useState(null);

  const form = useServerForm({
    schema: childSchema,
    defaultValues: profileOf(child),
    send: (profile) => updateChild(child.id, changesTo(child, profile)),
    onSuccess: close,
  });
  const deletion = useMutation({ mutationFn: () => deleteChild(child.id) });
  const leaving = useLeaveQuestion(form.isEdited);
  const changes = changesTo(child, useWatch({ control: form.control }));

  function close() {
    leaving.allowLeaving();
    navigation.goBack();
  }

  function footer() {
    if (asking === 'delete') {
      return (
        <Confirm
          title={`Delete ${child.nickname}?`}
          message="Every session, answer and result is erased for good. Any time left on the slot can go to another child."
          confirmTitle="Delete"
          confirmVariant="danger"
          busy={deletion.isPending}
          onConfirm={() => deletion.mutate(undefined, { onSuccess: close })}
          onCancel={() => setAsking(null)}
        >
          <ErrorNotice plain error={deletion.error} />
        </Confirm>
      );
    }
    if (asking === 'save' && form.isEdited) {
      return (
        <Confirm
          title="Save these changes?"
          message={describeChanges(child, changes)}
          confirmTitle="Save"
          busy={form.busy}
          onConfirm={form.submit}
          onCancel={() => setAsking(null)}
        >
          <ErrorNotice plain error={form.error} />
        </Confirm>
      );
    }
    return (
      <Button
        title="Save changes"
        disabled={!form.isEdited}
        onPress={form.handleSubmit(() => setAsking('save'))}
      />
    );
  }

  const aside = (
    <IconButton
      icon="trash-outline"
      color="error"
      label={`Delete ${child.nickname}`}
      onPress={() => setAsking('delete')}
    />
  );
  return (
    <FormScreen title="Edit profile" aside={aside} footer={leaving.question ?? footer()}>
      <ChildFields
        control={form.control}
        gradeHint="Sets where practice starts. Once practice has begun, it only changes the dashboard’s comparison."
      />
    </FormScreen>
  );
}
