import { onFigure, onPrompt } from '../reading.js';

const spreadOf = ({ rays }) => rays.at(-1) - rays[0];

function kindOf(degrees) {
  if (degrees === 90) return 'right';
  return degrees < 90 ? 'acute' : 'obtuse';
}

export default [
  onFigure('angles', /measure/, ({ figure }) => spreadOf(figure)),
  onFigure('angles', /About how big/, ({ figure, choices }) =>
    choices.filter((tile) => Math.abs(parseInt(tile, 10) - spreadOf(figure)) < 30),
  ),
  onFigure('angles', /What kind/, ({ figure }) => kindOf(spreadOf(figure))),
  onFigure('angles', /must this one (open|close)/, ({ figure, match, numbers: [wanted] }) =>
    wanted.sub(spreadOf(figure)).mul(match[1] === 'open' ? 1 : -1),
  ),
  onFigure('angles', /missing angle/, ({ figure }) => {
    const { from, to } = figure.arcs.find(({ label }) => label === '?');
    return to - from;
  }),
  onPrompt(/of a circle/, ({ numbers: [share] }) => share.mul(360)),
  onPrompt(/minute hand/, ({ numbers: [minutes] }) => minutes.div(60).mul(360)),
  onPrompt(/more degrees must it turn/, ({ numbers }) =>
    numbers.reduce((left, turn) => left.sub(turn)),
  ),
];
