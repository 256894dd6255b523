// Text can't be measured before it is drawn, so these are the heading font's widths, in ems.
const CHARACTERS_BY_WIDTH = [
  [0.3, " !,;ijl|'.:"],
  [0.4, '()ft²³'],
  [0.5, '"*-[]rs'],
  [0.55, '127<>?Icz×°¢'],
  [0.6, '+/35689=Lekvxy÷−–'],
  [0.65, '$04EFJPSTabdhnopqu'],
  [0.8, '#KUV&DGHNOQ'],
  [0.95, 'wM%m@W'],
];
const USUAL_WIDTH = 0.7;
const WIDTHS = new Map(
  CHARACTERS_BY_WIDTH.flatMap(([width, characters]) =>
    [...characters].map((each) => [each, width]),
  ),
);

export const emsOf = (text) =>
  [...text].reduce((sum, character) => sum + (WIDTHS.get(character) ?? USUAL_WIDTH), 0);
