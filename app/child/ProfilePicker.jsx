import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
  Sprout,
  Text,
} from '@/Components/Common';
import { ProfileTile } from '@/Components/Practice/ProfileTile';
import { useChildren } from '@/hooks/useChildren';
import { sizes, space } from '@/theme';

// Two rows of large tiles fill a small phone exactly, and would hide that there are more.
const MOST_LARGE_TILES = 4;

function Profiles({ navigate }) {
  const { children, error, refresh } = useChildren();

  if (!children) return error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />;
  if (children.length === 0) {
    return (
      <EmptyState
        title="Add your first child"
        message="Each child gets a shape to tap, and ten problems at their own level."
        action={{
          title: 'Add a child',
          icon: 'add',
          onPress: () => navigate('ParentGate', { next: 'AddChild' }),
        }}
      />
    );
  }
  const isCrowded = children.length > MOST_LARGE_TILES;
  return (
    <>
      <Text variant="display" role="heading" style={styles.question}>
        Who’s practicing today?
      </Text>
      <View style={styles.grid}>
        {children.map((child) => (
          <View key={child.id} style={[styles.cell, isCrowded && styles.smallCell]}>
            <ProfileTile
              child={child}
              isSmall={isCrowded}
              onPress={() => navigate('ChildHome', { childId: child.id })}
            />
          </View>
        ))}
      </View>
    </>
  );
}

export function ProfilePicker({ navigation: { navigate } }) {
  const isTablet = useWindowDimensions().width >= sizes.tabletWidth;
  return (
    <Screen
      contentStyle={isTablet && styles.centered}
      header={
        <View style={styles.brand}>
          <Sprout size={space.xxl} />
          <Text variant="title">Tenleaf</Text>
        </View>
      }
      footer={
        <Button
          title="Parent area"
          icon="lock-closed-outline"
          variant="secondary"
          onPress={() => navigate('ParentGate')}
        />
      }
    >
      <Profiles navigate={navigate} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.header,
    marginTop: space.sm,
  },
  centered: { justifyContent: 'center' },
  question: { marginTop: space.xl, marginBottom: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.tight, marginBottom: 0 },
  cell: { width: '50%', padding: space.tight },
  smallCell: { width: '33.33%' },
});
