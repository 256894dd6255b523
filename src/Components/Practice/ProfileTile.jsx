import { StyleSheet, useWindowDimensions } from 'react-native';
import { Avatar, Tactile, Text } from '@/Components/Common';
import { usePractice } from '@/hooks/usePractice';
import { radii, sizes, space } from '@/theme';
import { WeekDots, weekText } from './WeekDots';

const LARGEST_AVATAR = 104;
const LONG_NICKNAME = 9;

export function ProfileTile({ child, onPress }) {
  const { week } = usePractice({ childId: child.id });
  const avatarSize = Math.min(
    LARGEST_AVATAR,
    Math.max(sizes.target, (useWindowDimensions().height - 330) / 6),
  );
  return (
    <Tactile
      label={`${child.nickname}, ${weekText(week)}`}
      radius={radii.card}
      onPress={onPress}
      style={styles.tile}
      faceStyle={styles.face}
    >
      <Avatar avatarKey={child.avatarKey} size={avatarSize} />
      <Text
        variant={child.nickname.length > LONG_NICKNAME ? 'strong' : 'heading'}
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
  name: { alignSelf: 'stretch' },
});
