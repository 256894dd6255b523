/** "1 slot", "1,200 problems". */
export const countOf = (number, noun) =>
  `${number.toLocaleString('en-US')} ${noun}${number === 1 ? '' : 's'}`;
