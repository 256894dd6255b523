import { StyleSheet, useWindowDimensions } from 'react-native';
import { Avatar, Tactile, Text } from '@/Components/Common';
import { usePractice } from '@/hooks/usePractice';
import { radii, sizes, space } from '@/theme';
import { WeekDots, weekText } from './WeekDots';

const LARGEST_AVATAR = 104;
const LARGEST_SMALL_AVATAR = 64;

function nameVariant({ length }, isSmall) {
  if (isSmall) return length > 7 ? 'label' : 'strong';
  return length > 9 ? 'strong' : 'heading';
}

export function ProfileTile({ child, isSmall, onPress }) {
  const { week } = usePractice({ childId: child.id });
  const avatarSize = Math.min(
    isSmall ? LARGEST_SMALL_AVATAR : LARGEST_AVATAR,
    Math.max(sizes.target, (useWindowDimensions().height - 330) / 6),
  );
  return (
    <Tactile
      label={`${child.nickname}, ${weekText(week)}`}
      radius={radii.card}
      onPress={onPress}
      style={styles.tile}
      faceStyle={[styles.face, isSmall && styles.smallFace]}
    >
      <Avatar avatarKey={child.avatarKey} size={avatarSize} />
      <Text
        variant={nameVariant(child.nickname, isSmall)}
        color="text"
        center
        numberOfLines={2}
        style={styles.name}
      >
        {child.nickname}
      </Text>
      <WeekDots week={week} size={space.md} />
    </Tactile>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  face: {
    justifyContent: 'space-between',
    gap: space.md,
    paddingVertical: space.lg,
    paddingHorizontal: space.sm,
  },
  smallFace: { gap: space.sm, paddingVertical: space.md, paddingHorizontal: space.xs },
  name: { alignSelf: 'stretch' },
});
