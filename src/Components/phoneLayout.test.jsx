import { render, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { layOutOnPhone } from '../../test/app/layOutOnPhone';
import { Tactile } from './Common';
import { MathText } from './Problem/MathText';
import { NumberPad } from './Problem/NumberPad';

it('a centered button whose face outgrows its minimum is no taller than that face', async () => {
  render(
    <Tactile label="Tall" style={{ alignSelf: 'center', minWidth: 220 }}>
      <View style={{ height: 70 }} />
    </Tactile>,
  );
  const boxOf = await layOutOnPhone(320, 640);
  expect(boxOf(screen.getByLabelText('Tall'))).toMatchObject({ width: 220, height: 78 });
});

it('0 stands under 8 when the pad’s corner is empty', async () => {
  render(<NumberPad problem={{ type: 'numeric', keys: [] }} layout={{ gap: 10, key: 48 }} />);
  const boxOf = await layOutOnPhone(320, 640);
  for (const key of ['8', '0'])
    expect(boxOf(screen.getByLabelText(key))).toMatchObject({ left: 110, width: 100 });
});

describe('at twice the text size', () => {
  beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));

  it.each([
    ['small text doubles', { size: 14 }, 28],
    ['a prompt grows less', { size: 24 }, 31],
    ['text fitted to a tile stays as it is', { size: 40, isFitted: true }, 40],
  ])('%s', (_, props, fontSize) => {
    render(<MathText text="Seven" {...props} />);
    expect(screen.getByText('Seven')).toHaveStyle({ fontSize });
    expect(screen.getByText('Seven')).toHaveProp('allowFontScaling', false);
  });
});
