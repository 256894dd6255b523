import { useCallback, useState } from 'react';

/** A view's `{ width, height }`, null until it is laid out, and the `onLayout` to give it. */
export function useSize() {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    // A screen that is covered by another measures zero.
    if (layout.width > 0) setSize(layout);
  }, []);
  return [size, onLayout];
}
