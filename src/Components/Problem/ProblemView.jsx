import { StyleSheet, View } from 'react-native';
import { Icon } from '@/Components/Common';
import { useSize } from '@/hooks/useSize';
import { colors, fontSizes, radii, sizes, space, tones } from '@/theme';
import { MathText } from './MathText';
import { SafeFigure } from './SafeFigure';
import { verdictOnChoice } from './verdicts';

const FIGURE_HEIGHT = 200;
const TILE_FIGURE_SIZE = 96;

function Tile({ choice, figure, verdict }) {
  const paint = verdict && {
    borderColor: tones[verdict.tone].ink,
    backgroundColor: tones[verdict.tone].wash,
  };
  return (
    <View style={[styles.tile, paint]}>
      {figure && (
        <SafeFigure figure={figure} maxWidth={TILE_FIGURE_SIZE} maxHeight={TILE_FIGURE_SIZE} />
      )}
      <View style={styles.tileWords}>
        {verdict && <Icon name={verdict.icon} color={verdict.tone} size={sizes.smallIcon} />}
        <MathText
          text={choice}
          size={fontSizes.body}
          color={verdict?.tone ?? 'muted'}
          style={styles.shrinks}
        />
      </View>
    </View>
  );
}

/** A problem as the child saw it, only to read. With `given`, its tiles show how it was answered. */
export function ProblemView({
  problem,
  given,
  size = fontSizes.title,
  figureHeight = FIGURE_HEIGHT,
}) {
  const [room, onLayout] = useSize();
  const { prompt, figure, choices, choiceFigures } = problem;

  return (
    <View onLayout={onLayout} style={styles.problem}>
      <MathText text={prompt} size={size} bareSize={fontSizes.key} width={room?.width} />
      {figure && room && (
        <SafeFigure
          figure={figure}
          maxWidth={Math.min(room.width, sizes.childColumn)}
          maxHeight={figureHeight}
        />
      )}
      {choices && (
        <View style={styles.tiles}>
          {choices.map((choice, index) => (
            <Tile
              key={choice}
              choice={choice}
              figure={choiceFigures?.[index]}
              verdict={verdictOnChoice(problem, choice, given)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { gap: space.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    minWidth: sizes.target,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: sizes.border,
    borderColor: colors.line,
    borderRadius: radii.chip,
  },
  tileWords: { flexDirection: 'row', alignItems: 'center', gap: space.tight, maxWidth: '100%' },
  shrinks: { flexShrink: 1 },
});
