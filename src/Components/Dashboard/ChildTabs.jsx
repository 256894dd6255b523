import { ScrollView, StyleSheet } from 'react-native';
import { Avatar, Flat, Text } from '@/Components/Common';
import { colors, radii, sizes, space } from '@/theme';

const AVATAR_SIZE = 30;

export function ChildTabs({ profiles, selectedId, onSelect }) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tabs}
    >
      {profiles.map(({ id, nickname, avatarKey }) => {
        const isSelected = id === selectedId;
        return (
          <Flat
            key={id}
            role="tab"
            aria-selected={isSelected}
            label={nickname}
            onPress={() => onSelect(id)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Avatar avatarKey={avatarKey} size={AVATAR_SIZE} />
            <Text variant="strong" color={isSelected ? 'text' : 'muted'}>
              {nickname}
            </Text>
          </Flat>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The strip runs to the screen's edges, so that a tab cut off there invites a swipe.
  strip: { flexGrow: 0, marginHorizontal: -space.xl, marginBottom: space.md },
  tabs: { gap: space.sm, paddingHorizontal: space.xl },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderWidth: sizes.border,
    borderColor: colors.line,
    borderRadius: radii.round,
  },
  selected: { borderColor: colors.mint, backgroundColor: colors.mintWash },
});
