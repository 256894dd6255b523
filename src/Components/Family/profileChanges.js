const onOrOff = (isOn) => (isOn ? 'on' : 'off');

const WORDING = {
  nickname: (to) => `The nickname becomes ${to}.`,
  schoolGrade: (to, from) => `School grade ${from} becomes ${to}.`,
  avatarKey: (to) => `The shape becomes a ${to}.`,
  readAloud: (to) => `Reading aloud turns ${onOrOff(to)}.`,
  waitForNext: (to) => `Wait for Next turns ${onOrOff(to)}.`,
};

export const profileOf = (child) =>
  Object.fromEntries(Object.keys(WORDING).map((name) => [name, child[name]]));

/** Only what differs, so that an edit made on another device is left alone. */
export const changesTo = (child, profile) =>
  Object.fromEntries(
    Object.entries(profileOf(profile)).filter(([name, value]) => value !== child[name]),
  );

export const describeChanges = (child, changes) =>
  Object.entries(changes)
    .map(([name, value]) => WORDING[name](value, child[name]))
    .join(' ');
