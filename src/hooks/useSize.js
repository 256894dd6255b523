import { useCallback, useLayoutEffect, useRef, useState } from 'react';

const isSame = (one, other) =>
  ['width', 'height'].every((side) => Math.abs(one[side] - other[side]) < 1);

/**
 * A view's `{ width, height }`, null until it is laid out, and the `onLayout` to give it.
 * Give it the `ref` too, and the size is known before the first paint.
 */
export function useSize() {
  const [size, setSize] = useState(null);
  const ref = useRef(null);

  const keep = useCallback((measured) => {
    // A screen that is covered by another measures zero.
    if (measured?.width > 0)
      setSize((known) => (known && isSame(known, measured) ? known : measured));
  }, []);
  const onLayout = useCallback(({ nativeEvent }) => keep(nativeEvent.layout), [keep]);
  useLayoutEffect(() => keep(ref.current?.getBoundingClientRect?.()), [keep]);

  return [size, onLayout, ref];
}
