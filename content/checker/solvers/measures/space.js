// Area, perimeter and volume.
import { addUp, figureFormulas, storyFormulas } from '../formulaTables.js';
import { numbersIn, onFigure } from '../reading.js';

const edgesIn = (labels) => numbersIn(labels.join(' by '));
const multiply = (numbers) => numbers.reduce((product, number) => product.mul(number));
const sidesOf = ({ polygons }) => edgesIn(polygons[0].sides);

export default [
  ...figureFormulas('drawing', (figure) => multiply(sidesOf(figure)), [
    [/^What is the area/, 'v'],
    [/^The area/, 'a ÷ v'],
  ]),
  ...figureFormulas('drawing', (figure) => addUp(sidesOf(figure)), [
    [/^What is the perimeter/, 'v + v'],
    [/^The perimeter/, '(a − v − v) ÷ 2'],
  ]),
  ...figureFormulas('cubes', ({ heights }) => addUp(heights.flat()), [
    [/What is the volume/, 'v'],
    [/How many layers/, 'a ÷ v'],
    [/layers just like/, 'a × v'],
    [/left over/, 'a − v'],
  ]),
  onFigure('boxes', /volume/, ({ figure, numbers: [volume] }) => {
    const labelled = addUp(figure.boxes.map(({ labels }) => multiply(edgesIn(labels))));
    return volume ? volume.div(labelled) : labelled;
  }),
  ...storyFormulas([
    [/with an area of .* a fence all the way/, '2 × a + 2 × b ÷ a'],
    [/a fence all the way/, 'a + b + a + b'],
    [/How much ground/, 'a × b'],
    [/has a base of/, 'a × b'],
    [/below the top/, 'a × b × c − a × b × d'],
    [/box-shaped/, 'a × b × c'],
  ]),
];
