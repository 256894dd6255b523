import { Button, ErrorNotice } from '@/Components/Common';

/** The foot of a `useServerForm` form: why the last try failed, and the button. */
export function SubmitButton({ form, ...button }) {
  return (
    <>
      <ErrorNotice error={form.error} />
      <Button busy={form.busy} onPress={form.submit} {...button} />
    </>
  );
}
