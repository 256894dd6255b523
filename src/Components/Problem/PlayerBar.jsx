import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/Components/Common';
import { colors, radii, space } from '@/theme';

const SEGMENT_HEIGHT = 10;

/** Leave, how far along, and read aloud. It shows no score: every finished problem looks the same. */
export function PlayerBar({ index, total, height, onLeave, onSpeak }) {
  const paintOf = (segment) => {
    if (segment === index) return styles.current;
    return segment < index && styles.done;
  };

  return (
    <View style={[styles.bar, { height }]}>
      <IconButton icon="close" label="Back" onPress={() => onLeave()} />
      <View
        accessible
        role="progressbar"
        aria-label={`Problem ${index + 1} of ${total}`}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={index}
        style={[styles.segments, { gap: total > 10 ? space.xxs : space.xs }]}
      >
        {Array.from({ length: total }, (_, segment) => (
          <View key={segment} style={[styles.segment, paintOf(segment)]} />
        ))}
      </View>
      {onSpeak && (
        <IconButton
          icon="volume-high-outline"
          color="mint"
          label="Read aloud"
          onPress={() => onSpeak()}
        />
      )}
      {!onSpeak && <View style={styles.edge} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginHorizontal: -space.md },
  segments: { flex: 1, flexDirection: 'row' },
  segment: {
    flex: 1,
    height: SEGMENT_HEIGHT,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  done: { backgroundColor: colors.mint },
  current: { backgroundColor: colors.mintEdge },
  edge: { width: space.sm },
});
