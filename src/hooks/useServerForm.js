import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

/**
 * A form that is checked by `schema` and then given to `send`. What the server says of a field goes
 * beside that field; any other failure is `error`.
 */
export function useServerForm({ schema, defaultValues, send, onSuccess, onError }) {
  const form = useForm({ resolver: yupResolver(schema), defaultValues });
  const faultsOf = (error) =>
    Object.entries(error?.fields ?? {}).filter(([name]) => name in defaultValues);

  // A second tap can come before the button has been drawn as busy.
  const isSending = useRef(false);

  const mutation = useMutation({
    mutationFn: (values) => send(values),
    // The cache has no use for a password.
    gcTime: 0,
    onSettled() {
      isSending.current = false;
    },
    onError(error) {
      for (const [name, message] of faultsOf(error)) {
        form.setError(name, { message }, { shouldFocus: true });
      }
    },
  });

  function submit() {
    form.handleSubmit((values) => {
      if (isSending.current) return;
      isSending.current = true;
      mutation.mutate(values, { onSuccess, onError });
    })();
  }

  return {
    ...form,
    submit,
    busy: mutation.isPending,
    sent: mutation.isSuccess,
    isEdited: Object.keys(form.formState.dirtyFields).length > 0,
    error: faultsOf(mutation.error).length ? null : mutation.error,
    /** Props for a field whose Enter key moves to the field `name`. */
    enterMovesTo: (name) => ({ enterKeyHint: 'next', onSubmitEditing: () => form.setFocus(name) }),
    enterSubmits: { enterKeyHint: 'go', onSubmitEditing: submit },
  };
}
