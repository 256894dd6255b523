import { StyleSheet } from 'react-native';
import { Avatar, Tactile, Text } from '@/Components/Common';
import { usePractice } from '@/hooks/usePractice';
import { radii, space } from '@/theme';
import { WeekDots, weekText } from './WeekDots';

const AVATAR_SIZE = 84;
const LONG_NICKNAME = 9;

export function ProfileTile({ child, onPress }) {
  const { week } = usePractice({ childId: child.id });
  return (
    <Tactile
      label={`${child.nickname}, ${weekText(week)}`}
      radius={radii.card}
      onPress={onPress}
      style={styles.tile}
      faceStyle={styles.face}
    >
      <Avatar avatarKey={child.avatarKey} size={AVATAR_SIZE} />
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
