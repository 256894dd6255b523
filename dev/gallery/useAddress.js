import { useState } from 'react';

const { history, location } = globalThis;

/** State that is kept in the page's query string, so that a link or a reload opens the same place. */
export function useAddress() {
  const [place, setPlace] = useState(() =>
    Object.fromEntries(new URLSearchParams(location.search)),
  );

  function goTo(next) {
    history.replaceState(null, '', `?${new URLSearchParams(next)}`);
    setPlace(next);
  }

  return [place, goTo];
}
