import { FIGURE_TYPES } from '@tenleaf/rules/figures';
import { render, screen } from '@testing-library/react-native';
import { Circle, Path, Rect, Svg, Text } from 'react-native-svg';
import { colors } from '@/theme';
import { CROWDED_FIGURES } from '../../../test/figures/crowdedFigures';
import Figure, { canDrawFigure, holdsAnswer } from './Figure';
import Canvas from './parts/Canvas';
import { boundsOf, flatMarks } from './parts/marks';

const SMALL_PHONE = { maxWidth: 328, maxHeight: 150 };
const BOXES = [SMALL_PHONE, { maxWidth: 350, maxHeight: 280 }, { maxWidth: 480, maxHeight: 400 }];

const draw = (figure, props) => render(<Figure figure={figure} {...SMALL_PHONE} {...props} />);
const drawn = (type) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
const written = (text) => drawn(Text).find(({ children }) => children === text);

function collidingLabels() {
  const labels = flatMarks(drawn(Canvas)[0].marks).filter(({ kind }) => kind === 'text');
  const collide = (pair) => {
    const [both, one, other] = [pair, ...pair].map(boundsOf);
    return ['width', 'height'].every((side) => both[side] < one[side] + other[side] - 1);
  };
  return labels.flatMap((one, index) =>
    labels
      .slice(0, index)
      .filter((other) => collide([one, other]))
      .map((other) => [one.text, other.text]),
  );
}

test('every type with a format can be drawn, and no other', () => {
  expect(FIGURE_TYPES.filter((type) => !canDrawFigure({ type }))).toEqual([]);
  expect([null, { type: 'hologram' }, { type: 'constructor' }].filter(canDrawFigure)).toEqual([]);
});

test.each(CROWDED_FIGURES)(
  'a crowded $type fits each box, with large labels kept apart',
  (figure) => {
    for (const box of BOXES) {
      draw(figure, box);
      const [{ width, height, viewBox }] = drawn(Svg);
      expect(width).toBeLessThanOrEqual(box.maxWidth);
      expect(height).toBeLessThanOrEqual(box.maxHeight);
      expect(width / viewBox.split(' ')[2]).toBeGreaterThan(0.99);
      expect(drawn(Text).filter(({ fontSize }) => fontSize < 16)).toEqual([]);
      expect(collidingLabels()).toEqual([]);
    }
  },
);

test('a figure is one image, and fills in the parts that its label says', () => {
  draw({ type: 'fractions', shape: 'circle', wholes: [{ parts: 8, filled: 3 }] });
  expect(
    screen.getByRole('img', { name: /8 parts of the same size, with 3 filled in/ }),
  ).toBeOnTheScreen();
  expect(drawn(Path).map(({ fill }) => fill)).toEqual([
    ...Array(3).fill(colors.mint),
    ...Array(5).fill('none'),
  ]);
});

test('a number line is to scale, and stacks its fractions', () => {
  draw({
    type: 'numberLine',
    min: -1,
    max: 1,
    step: '1/4',
    labels: [-1, '3/4', 1],
    points: [{ at: '-1/2' }],
  });
  const [start, end] = [written('−1').x, written('1').x];
  expect((drawn(Circle)[0].cx - start) / (end - start)).toBeCloseTo(0.25);
  expect(written('3').x).toBe(written('4').x);
  expect(written('3').y).toBeLessThan(written('4').y);
});

test('a number line leaves out the number that is asked for', () => {
  draw({ type: 'numberLine', min: 0, max: 3, step: 1, points: [{ at: 2, label: '?' }] });
  expect(drawn(Text).map(({ children }) => children)).toEqual(['0', '1', '3', '?']);
});

test('a quotient stands over the places of its dividend', () => {
  draw({ type: 'longDivision', dividend: '17.4', divisor: '3', quotient: '5.8' });
  expect(written('5').x).toBeCloseTo(written('7').x);
  expect(written('8').x).toBeCloseTo(written('4').x);
});

test('a clock keeps its whole dial in a low box, and is plainer only in a tile', () => {
  const clock = { type: 'clock', hour: 4, minute: 53 };
  draw(clock, { maxHeight: 96 });
  expect(drawn(Text)).toHaveLength(12);
  draw(clock, { maxWidth: 140, maxHeight: 96 });
  expect(drawn(Text).map(({ children }) => children)).toEqual(['3', '6', '9', '12']);
});

describe('a column sum', () => {
  const sum = { type: 'column', operator: '+', numbers: ['12', '3.45'] };

  test('lines up the places of its numbers and of the typed answer', () => {
    draw(sum, { answer: { text: '67.8', tone: 'typing' } });
    expect(written('2').x).toBeCloseTo(written('3').x);
    expect(written('7').x).toBeCloseTo(written('3').x);
    expect(written('8').x).toBeCloseTo(written('4').x);
    expect(screen.getByRole('img', { name: /Your answer: 67.8/ })).toBeOnTheScreen();
  });

  test('stays still whatever is typed', () => {
    const views = ['', '.', '9', '999999999', '.99999999'].map((text) => {
      draw(sum, { answer: { text, tone: 'typing' } });
      return drawn(Svg)[0].viewBox;
    });
    expect(new Set(views).size).toBe(1);
  });

  test('shows a wrong answer in amber', () => {
    draw(sum, { answer: { text: '9', tone: 'wrong' } });
    expect([drawn(Rect)[0].stroke, written('9').fill]).toEqual([colors.amber, colors.amber]);
  });

  test('holds the answer only while it has no result', () => {
    expect([sum, { ...sum, result: '1?.45' }, null].map(holdsAnswer)).toEqual([true, false, false]);
  });
});

test('a figure that cannot be drawn throws', () => {
  expect(() => draw({ type: 'array', rows: 0, columns: 3 })).toThrow('no size');
});
