import { expressionOf, posing } from '../calculations/index.js';

function questionFor({ sign, picture: { shape, wholes } }) {
  if (wholes.some(({ crossed }) => crossed)) {
    return `A full ${shape} is 1 whole. How much is filled in and not crossed out?`;
  }
  return sign === '+'
    ? `A full ${shape} is 1 whole. How much is filled in altogether?`
    : 'A full bar is 1 whole. How much more is filled in on the top bar than the bottom bar?';
}

/** A sum or difference whose numbers have to be read from its picture. */
export const readThePicture = posing((working) => {
  if (!working.picture) return null;
  const wholes = working.picture.wholes.map(({ label, ...whole }) => whole);
  return {
    prompt: questionFor(working),
    figure: { ...working.picture, wholes },
    lead: `The picture shows ${expressionOf(working)}.`,
  };
});
