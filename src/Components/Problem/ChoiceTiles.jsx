import { describeFigure } from '@tenleaf/rules/figures/reading';
import { toSpeech } from '@tenleaf/rules/text';
import { StyleSheet, View } from 'react-native';
import { Icon, Tactile } from '@/Components/Common';
import { fontSizes, opacity, sizes, space } from '@/theme';
import { MathText } from './MathText';
import { SafeFigure } from './SafeFigure';
import { hasFraction, sizeToFit, textWidth } from './textFit';
import { RIGHT, verdictOnChoice } from './verdicts';

const TILE_EDGES = 2 * (sizes.border + space.sm);

/** Two or three to a row where the words stay large enough, and otherwise a list. */
function arrange({ choices, choiceFigures, figure }, { width, gap, tile, key, leastText }) {
  const ems = Math.max(...choices.map(textWidth));
  const roomIn = (columns) => (width + gap) / columns - gap - TILE_EDGES;
  const across = choices.length === 3 ? 3 : 2;
  const columns =
    choiceFigures || roomIn(across) / ems >= Math.max(fontSizes.title, leastText) ? across : 1;
  const isList = columns === 1;

  const growth = choiceFigures && !figure ? 2 : 1;
  const height = isList ? key : tile * growth;
  const tallest = (height - space.lg) / (choices.some(hasFraction) ? 2.2 : 1.25);
  const most = Math.min(tallest, isList ? fontSizes.heading : fontSizes.brand);
  const room = roomIn(columns) - (isList ? 2 * space.xl : 0);
  // Fractions are tall enough to reach the mark in the corner.
  const clear = room - (!isList && choices.some(hasFraction) ? 2 * space.lg : 0);
  const size = choiceFigures ? leastText : sizeToFit(ems, clear, leastText, Math.floor(most));
  return { isList, height, size, room, tileWidth: Math.floor(roomIn(columns) + TILE_EDGES) };
}

function labelOf(choice, figure) {
  try {
    return figure ? `${choice}: ${describeFigure(figure)}` : toSpeech(choice);
  } catch {
    // The figure reports its own fault when it is drawn.
    return choice;
  }
}

export function ChoiceTiles({ problem, layout, given, onChoose, onFigureFail }) {
  const { isList, height, size, room, tileWidth } = arrange(problem, layout);

  function renderTile(choice, index) {
    const figure = problem.choiceFigures?.[index];
    const verdict = verdictOnChoice(problem, choice, given);
    const tone = verdict === RIGHT ? 'selected' : verdict?.tone;
    return (
      <Tactile
        key={choice}
        tone={tone}
        label={labelOf(choice, figure)}
        disabled={given !== null}
        onPress={() => onChoose(choice)}
        style={[
          { width: tileWidth, minHeight: height },
          given !== null && !verdict && styles.resting,
        ]}
        faceStyle={isList ? styles.listFace : styles.face}
      >
        {figure && (
          <SafeFigure
            figure={figure}
            maxWidth={room}
            maxHeight={height - space.xl - size * 1.25}
            onFail={onFigureFail}
          />
        )}
        <MathText
          text={choice}
          size={size}
          width={room}
          isFitted
          color={verdict?.tone ?? (figure ? 'muted' : 'text')}
          center
          style={styles.words}
        />
        {verdict && (
          <Icon
            name={verdict.icon}
            color={verdict.tone}
            size={space.xl}
            style={[styles.mark, !isList && styles.corner]}
          />
        )}
      </Tactile>
    );
  }

  return (
    <View role="group" aria-label="Choices" style={[styles.tiles, { gap: layout.gap }]}>
      {problem.choices.map(renderTile)}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  face: { paddingHorizontal: space.sm, paddingVertical: space.xxs },
  listFace: { paddingHorizontal: space.sm + space.xl },
  words: { alignSelf: 'stretch' },
  resting: { opacity: opacity.disabled },
  mark: { position: 'absolute', right: space.tight },
  corner: { top: space.tight },
});
