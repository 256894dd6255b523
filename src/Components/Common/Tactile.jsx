import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '@/theme';
import { pressOnSpace } from './pressOnSpace';
import { SinkingFace } from './SinkingFace';

const TRAVEL = sizes.lip - sizes.border;

const PAINTS = {
  raised: { face: colors.raised, edge: colors.line },
  card: { face: colors.card, edge: colors.raised },
  mint: { face: colors.mint, edge: colors.mintEdge },
  selected: { face: colors.mintWash, edge: colors.mint },
  amber: { face: colors.amberWash, edge: colors.amber },
  error: { face: colors.errorWash, edge: colors.error },
};

/**
 * Every button, key and tile: a face that sinks onto its base. Only a transform moves, so a press
 * lays nothing out again. `style` places and sizes it; `faceStyle` arranges what is on it.
 */
export function Tactile({
  tone = 'raised',
  radius = radii.button,
  role = 'button',
  label,
  style,
  faceStyle,
  children,
  ...pressable
}) {
  const { face, edge } = PAINTS[tone];
  const paint = { backgroundColor: face, borderColor: edge, borderRadius: radius };

  return (
    <Pressable
      role={role}
      aria-label={label}
      onKeyDown={pressOnSpace(role, pressable)}
      delayPressIn={0}
      style={[{ borderRadius: radius }, styles.target, style]}
      {...pressable}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.base, { backgroundColor: edge, borderRadius: radius }]} />
          <SinkingFace depth={pressed ? TRAVEL : 0} style={[styles.face, paint, faceStyle]}>
            {children}
          </SinkingFace>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // A row: on a phone, a face that grew downward would take all the height that the screen has left.
  target: {
    flexDirection: 'row',
    minWidth: sizes.target,
    minHeight: sizes.target,
    userSelect: 'none',
  },
  base: { position: 'absolute', top: TRAVEL, right: 0, bottom: 0, left: 0 },
  face: {
    flexGrow: 1,
    flexShrink: 1,
    marginBottom: TRAVEL,
    borderWidth: sizes.border,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
