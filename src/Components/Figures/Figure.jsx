import { describeFigure } from '@tenleaf/rules/figures/reading';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { fontSizes } from '@/theme';
import { CANVAS_MARGIN } from './parts/Canvas';
import { clamp } from './parts/vectors';
import { FIGURE_COMPONENTS } from './registry';

/** False for a type that is newer than this version of the app. */
export const canDrawFigure = (figure) => Object.hasOwn(FIGURE_COMPONENTS, figure?.type);

/** Whether the figure draws the answer box itself, when it is given `answer`. */
export const holdsAnswer = (figure) => figure?.type === 'column' && figure.result == null;

/** The room to draw in, with a size for close-set labels and one for labels that stand alone. */
function boxWithin(maxWidth, maxHeight) {
  const sized = (size, most) => clamp(Math.floor(size), fontSizes.body, most);
  return {
    width: maxWidth - 2 * CANVAS_MARGIN,
    height: maxHeight - 2 * CANVAS_MARGIN,
    font: sized(Math.min(maxWidth / 21, maxHeight / 14), fontSizes.heading),
    largeFont: sized(Math.min(maxWidth / 17, maxHeight / 11), fontSizes.prompt),
  };
}

/**
 * Draws a figure as large as suits it within the given size, and throws on one that it can't draw.
 * `answer` is `{ text, tone }`, where the tone is `typing`, `correct` or `wrong`.
 */
function Figure({ figure, maxWidth, maxHeight, answer }) {
  const Drawn = FIGURE_COMPONENTS[figure.type];
  const typed = answer?.text ? ` Your answer: ${answer.text}` : '';
  return (
    <View accessible role="img" aria-label={describeFigure(figure) + typed} style={styles.figure}>
      <Drawn figure={figure} box={boxWithin(maxWidth, maxHeight)} answer={answer} />
    </View>
  );
}

export default memo(Figure);

const styles = StyleSheet.create({
  figure: { alignSelf: 'center' },
});
