import Canvas from '../parts/Canvas';
import { rectangle } from '../parts/marks';
import { CUT } from '../parts/paint';
import { ORIGIN } from '../parts/vectors';
import { cutWhole, squareCells, wholesInRows } from './cutWhole';

const drawGrid = (whole, side) => [
  cutWhole(whole, squareCells(whole.parts, whole.parts / 10, side)),
  rectangle(ORIGIN, [side, side], CUT),
];

export default function HundredGrids({ figure, box }) {
  return <Canvas marks={wholesInRows(figure.wholes, box, drawGrid)} box={box} />;
}
