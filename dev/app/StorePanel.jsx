import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Chip, Flat, Text, TextLink } from '@/Components/Common';
import { colors, space } from '@/theme';

const OUTCOMES = { succeeds: 'Succeed', declined: 'Fail', cancelled: 'Cancel' };

/** The local store's controls, shown at the foot of the Subscription screen. */
export function StorePanel({ commands }) {
  const [isOpen, setOpen] = useState(false);
  const [outcome, setOutcome] = useState(commands.getOutcome);
  const choose = (next) => {
    commands.setOutcome(next);
    setOutcome(next);
  };

  if (!isOpen) {
    return (
      <TextLink
        title="Test store"
        icon="flask-outline"
        color="muted"
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <Card
      title="Test store"
      action={<TextLink title="Hide" onPress={() => setOpen(false)} />}
      style={styles.panel}
    >
      <View>
        <Text variant="label">The next purchase will</Text>
        <View role="radiogroup" aria-label="The next purchase will" style={styles.row}>
          {Object.entries(OUTCOMES).map(([key, title]) => (
            <Flat
              key={key}
              role="radio"
              aria-checked={key === outcome}
              onPress={() => choose(key)}
              style={styles.choice}
            >
              <Chip
                title={title}
                tone={key === outcome ? 'mint' : 'muted'}
                icon={key === outcome && 'checkmark'}
              />
            </Flat>
          ))}
        </View>
        <Text variant="label">Slots bought in this store</Text>
        <View style={styles.row}>
          <TextLink title="Renew" onPress={commands.renew} />
          <TextLink title="Expire" onPress={commands.expire} />
          <TextLink title="Add one to restore" onPress={commands.buyElsewhere} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { borderStyle: 'dashed', borderColor: colors.line, paddingBottom: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  choice: { justifyContent: 'center' },
});
