// Surveys, whether they are drawn as loose shapes, tallies, pictures or bars.
import { addUp, storyFormulas } from '../formulaTables.js';
import { onPrompt } from '../reading.js';

const ROW_READERS = {
  pictureGraph: ({ rows }) => rows,
  barGraph: ({ bars }) => bars,
  table: ({ rows }) =>
    rows[0][1]?.tally && rows.map(([label, { tally }]) => ({ label, value: tally })),
  icons: ({ items }) =>
    [...new Set(items.map(({ icon }) => icon))].map((name) => ({
      label: `${name}s`,
      value: items.filter(({ icon }) => icon === name).length,
    })),
};

/** `solve` also gets the survey's rows, their total, and the values `named` in the prompt's order. */
const onSurvey = (pattern, solve) =>
  onPrompt(pattern, (seen) => {
    const rows = ROW_READERS[seen.figure?.type]?.(seen.figure);
    if (!rows) return undefined;
    const words = [...new Set(seen.prompt.match(/\w+/g))];
    const named = words.flatMap(
      (word) => rows.find(({ label }) => label.toLowerCase() === word)?.value ?? [],
    );
    return solve({ ...seen, rows, named, total: addUp(rows.map(({ value }) => value)) });
  });

function leaders({ rows, match }) {
  const best = Math[match[1] === 'most' ? 'max' : 'min'](...rows.map(({ value }) => value));
  return rows.filter(({ value }) => value === best).map(({ label }) => label);
}

export default [
  onSurvey(/has the (most|fewest)/, leaders),
  onSurvey(/share them equally/, ({ total, rows }) => total.div(rows.length)),
  onSurvey(/graph leaves out/, ({ numbers, total }) => numbers[0].sub(total)),
  onSurvey(/^Later/, ({ numbers, named }) => numbers[0].add(named[0])),
  onSurvey(/takes all the/, ({ total, named }) => total.sub(named[0])),
  onSurvey(/ow many more/, ({ named }) => addUp(named.slice(0, -1)).sub(named.at(-1))),
  onSurvey(/^How many fewer/, ({ named: [lesser, greater] }) => greater - lesser),
  onSurvey(/^How many/, ({ named, total }) => (named.length ? addUp(named) : total)),
  ...storyFormulas([
    [/stars stand for/, 'a × c ÷ b'],
    [/each star stands for/, 'b ÷ a'],
  ]),
];
