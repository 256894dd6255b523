/** A browser presses a button on Space by itself, but not a radio, switch or tab. */
export function pressOnSpace(role, { onPress, disabled }) {
  if (role === 'button' || disabled) return undefined;
  return (event) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress?.(event);
  };
}
