import { newGateSum, solvesGateSum } from './gateSum';

describe('the gate’s sum', () => {
  it('is always two two-digit numbers with a three-digit product, unlike the last', () => {
    const last = newGateSum();
    for (let draw = 0; draw < 1; draw += 0.005) {
      const { first, second, product } = newGateSum(last, () => draw);
      expect(`${first} × ${second} = ${product}`).toMatch(/^\d[1-9] × \d[1-9] = \d{3}$/);
      expect(product).toBe(first * second);
      expect(product).not.toBe(last.product);
    }
  });

  it.each([
    [312, ' 312 '],
    [312, 'three hundred twelve'],
    [312, 'Three hundred and twelve.'],
    [312, 'three twelve'],
    [156, 'a hundred and fifty-six'],
    [208, 'two hundred eight'],
    [208, 'two oh eight'],
    [240, 'two hundred forty'],
    [300, 'three hundred'],
  ])('takes %i as "%s"', (product, typed) => {
    expect(solvesGateSum({ product }, typed)).toBe(true);
  });

  it.each([
    [312, ''],
    [312, '321'],
    [312, '31.2'],
    [312, '24 × 13'],
    [312, '311 312 313'],
    [312, 'three hundred'],
    [300, 'three'],
    [208, 'two eight'],
  ])('doesn’t take %i as "%s"', (product, typed) => {
    expect(solvesGateSum({ product }, typed)).toBe(false);
  });
});
