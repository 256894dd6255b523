import { useRef, useState } from 'react';

/** Whether a ScrollView hides content above and below itself. Spread `watchers` on it. */
export function useScrollEdges() {
  const measures = useRef({ offset: 0, room: Infinity, content: 0 });
  const [hidesAbove, setHidesAbove] = useState(false);
  const [hidesBelow, setHidesBelow] = useState(false);

  function measure(change) {
    const { offset, room, content } = Object.assign(measures.current, change);
    setHidesAbove(offset > 1);
    setHidesBelow(content - room - offset > 1);
  }

  const watchers = {
    scrollEventThrottle: 50,
    onScroll: ({ nativeEvent }) => measure({ offset: nativeEvent.contentOffset.y }),
    onLayout: ({ nativeEvent }) => measure({ room: nativeEvent.layout.height }),
    onContentSizeChange: (_, content) => measure({ content }),
  };
  return { hidesAbove, hidesBelow, watchers };
}
