import { feedbackSchema, LIMITS } from '@tenleaf/rules/schemas';
import { useWatch } from 'react-hook-form';
import { Finished } from '@/Components/Account/Finished';
import { FormScreen } from '@/Components/Account/FormScreen';
import { SubmitButton } from '@/Components/Account/SubmitButton';
import { Field, Text } from '@/Components/Common';
import { useLeaveQuestion } from '@/hooks/useLeaveQuestion';
import { useServerForm } from '@/hooks/useServerForm';
import { useServices } from '@/hooks/useServices';

function Counter({ control }) {
  const { length } = useWatch({ control, name: 'text' }).trim();
  return (
    <Text variant="caption" color={length > LIMITS.feedback.max ? 'error' : 'muted'}>
      {length} of {LIMITS.feedback.max}
    </Text>
  );
}

export function Feedback() {
  const { api } = useServices();
  const form = useServerForm({
    schema: feedbackSchema,
    defaultValues: { text: '' },
    send: ({ text }) => api.sendFeedback(text),
  });
  const leaving = useLeaveQuestion(form.isEdited && !form.sent);

  if (form.sent) {
    return (
      <Finished
        title="Thank you"
        message="We have your message. Any reply will go to your account’s email."
      />
    );
  }
  return (
    <FormScreen
      title="Send feedback"
      footer={leaving.question ?? <SubmitButton form={form} title="Send" />}
    >
      <Text color="muted">
        What works for your family, and what gets in the way? If a problem looked wrong, tell us its
        lesson.
      </Text>
      <Field
        control={form.control}
        name="text"
        label="Your message"
        hint={`At least ${LIMITS.feedback.min} characters.`}
        aside={<Counter control={form.control} />}
        multiline
      />
    </FormScreen>
  );
}
