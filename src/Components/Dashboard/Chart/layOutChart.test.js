import { layOutChart, MARGIN } from './layOutChart';

const WIDTH = 284;
const sessionsOf = (count) =>
  Array.from({ length: count }, (_, id) => ({
    id,
    correct: id % 11,
    total: 10,
    move: id % 4 === 0 ? { fromGrade: 3, toGrade: 4 } : undefined,
  }));

describe.each([1, 2, 30, 1500])('a chart of %i sessions', (count) => {
  const { points, trend, moves, floor, indexAt } = layOutChart(sessionsOf(count), WIDTH);

  test('stays inside its frame, with a line of at most 48 points', () => {
    const isInside = ({ x, y }) =>
      x >= MARGIN.left && x <= WIDTH - MARGIN.right && y >= MARGIN.top && y <= floor;
    expect([...points, ...trend].filter((point) => !isInside(point))).toEqual([]);
    expect(trend.length).toBeLessThanOrEqual(48);
  });

  test('finds the session under a touch, and the nearest past either end', () => {
    expect(points.map(({ x }) => indexAt(x))).toEqual(points.map(({ session }) => session.id));
    expect([indexAt(0), indexAt(WIDTH)]).toEqual([0, count - 1]);
  });

  test('labels the latest grade move, and no two labels overlap', () => {
    const labels = moves.flatMap(({ labelX }) => labelX ?? []);
    expect(moves[0].labelX).toBeGreaterThan(0);
    expect(labels.filter((x, index) => labels[index - 1] - x < 56)).toEqual([]);
  });
});
