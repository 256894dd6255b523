import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FITTED_FONT_SCALE, fontSizes, sizes, space } from '@/theme';

// Heights of the player's parts, by the height that the screen has left for them.
const FITS = [
  {
    from: 1000,
    bar: 80,
    key: 76,
    button: 64,
    tile: 150,
    box: 80,
    gap: space.md,
    margin: space.xxl,
    prompt: fontSizes.key,
  },
  {
    from: 800,
    bar: 64,
    key: 60,
    button: sizes.button,
    tile: 116,
    box: 64,
    gap: space.sm,
    margin: space.xl,
    prompt: fontSizes.prompt,
  },
  {
    from: 720,
    bar: 52,
    key: 52,
    button: 56,
    tile: 100,
    box: 60,
    gap: space.sm,
    margin: space.md,
    prompt: fontSizes.prompt,
  },
  {
    from: 0,
    bar: 48,
    key: sizes.target,
    button: 54,
    tile: 84,
    box: 52,
    gap: space.tight,
    margin: space.md,
    prompt: fontSizes.heading,
    isShort: true,
  },
];

export function usePlayerLayout() {
  const screen = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const fit = FITS.find(({ from }) => screen.height - top - bottom >= from) ?? FITS.at(-1);
  const width = Math.min(screen.width - left - right, sizes.childColumn) - 2 * space.xl;
  // The smallest text on a tile or in the feedback. Neither can scroll.
  const leastText = Math.round(fontSizes.body * Math.min(screen.fontScale, FITTED_FONT_SCALE));
  return useMemo(() => ({ ...fit, width, leastText }), [fit, width, leastText]);
}
