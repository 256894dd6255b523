export const RIGHT = { tone: 'mint', icon: 'checkmark-circle' };
export const NOT_QUITE = { tone: 'amber', icon: 'close-circle' };

/** How a tile is marked once `given` was chosen, or null. */
export function verdictOnChoice({ answer }, choice, given) {
  if (given == null) return null;
  if (choice === answer) return RIGHT;
  return choice === given ? NOT_QUITE : null;
}
