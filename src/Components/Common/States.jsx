import { StyleSheet, View } from 'react-native';
import { describeError } from '@/services/api/describeError';
import { space } from '@/theme';
import { BreathingSprout } from './BreathingSprout';
import { Button } from './Button';
import { IconBadge } from './Icon';
import { Sprout } from './Sprout';
import { Text } from './Text';

const PICTURE_SIZE = 80;

export function LoadingState({ label = 'Loading' }) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.state}>
      <BreathingSprout size={PICTURE_SIZE} />
      <Text color="muted">One moment…</Text>
    </View>
  );
}

/** `action` holds a Button's props. With no `icon` it shows the sprout. */
export function EmptyState({ title, message, icon, tone, action, children }) {
  return (
    <View style={styles.state}>
      {icon ? (
        <IconBadge name={icon} tone={tone} size={PICTURE_SIZE} />
      ) : (
        <Sprout size={PICTURE_SIZE} />
      )}
      <View style={styles.words}>
        <Text variant="heading" role="heading" center>
          {title}
        </Text>
        {message && (
          <Text color="muted" center>
            {message}
          </Text>
        )}
      </View>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

/** Why something didn't load, offline or otherwise, and a way to try again. */
export function ErrorState({ error, onRetry, retrying, ...overrides }) {
  const offline = error?.code === 'offline';
  const retry = { title: 'Try again', icon: 'refresh', variant: 'secondary', busy: retrying };
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={offline ? 'sky' : 'amber'}
      title={offline ? 'You’re offline' : 'That didn’t load'}
      message={offline ? 'Connect to the internet to see this.' : describeError(error)}
      action={onRetry && { ...retry, onPress: () => onRetry() }}
      {...overrides}
    />
  );
}

/** Calls `children` with a query's data, or shows why there is none yet. */
export function QueryState({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <LoadingState />;
  return <ErrorState error={query.error} onRetry={query.refetch} retrying={query.isFetching} />;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingVertical: space.xxl,
  },
  words: { gap: space.sm, maxWidth: 320 },
  action: { minWidth: 220 },
});
