import { AVATAR_KEYS, childSchema } from '@tenleaf/rules/schemas';
import { useState } from 'react';
import { FormScreen } from '@/Components/Account/FormScreen';
import { SubmitButton } from '@/Components/Account/SubmitButton';
import { Notice } from '@/Components/Common';
import { ChildFields } from '@/Components/Family/ChildFields';
import { useChildren } from '@/hooks/useChildren';
import { useFamilyChanges } from '@/hooks/useFamilyChanges';
import { useLeaveQuestion } from '@/hooks/useLeaveQuestion';
import { useServerForm } from '@/hooks/useServerForm';
import { useSlots } from '@/hooks/useSlots';

/** A child who can't read finds their profile by its shape, so siblings start with different ones. */
const unusedShape = (siblings) =>
  AVATAR_KEYS.find((key) => siblings.every(({ avatarKey }) => avatarKey !== key)) ?? AVATAR_KEYS[0];

export function AddChild({ navigation }) {
  const { children } = useChildren();
  const [siblings] = useState(children ?? []);
  const isFirst = siblings.length === 0;
  const hasFreeSlot = useSlots().data?.freeSlots.length > 0;
  const { addChild } = useFamilyChanges();

  const form = useServerForm({
    schema: childSchema,
    defaultValues: { nickname: '', schoolGrade: null, avatarKey: unusedShape(siblings) },
    send: addChild,
    onSuccess() {
      leaving.allowLeaving();
      if (isFirst) navigation.popToTop();
      else navigation.goBack();
    },
    onError({ code }, { nickname }) {
      if (code === 'noFreeSlot') navigation.push('Subscription', { waitingChild: nickname });
    },
  });
  const leaving = useLeaveQuestion(form.isEdited);
  const wantedSlot = form.error?.code === 'noFreeSlot';

  const save = (
    <>
      {wantedSlot && hasFreeSlot && (
        <Notice tone="mint" message="Your slot is ready. Save to finish." />
      )}
      <SubmitButton form={wantedSlot ? { ...form, error: null } : form} title="Save" />
    </>
  );
  return (
    <FormScreen
      title={isFirst ? 'Add your first child' : 'Add a child'}

      footer={leaving.question ?? save}
    >
      <ChildFields
        control={form.control}
        gradeHint="Practice starts here, then finds the right level."
      />
    </FormScreen>
  );
}
