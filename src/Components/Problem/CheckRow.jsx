import { entryToText, markAnswer } from '@tenleaf/rules';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Icon, Tactile } from '@/Components/Common';
import { sizes } from '@/theme';
import { arrangePad } from './arrangePad';
import { PadKey } from './NumberPad';

export const HELP = 'Show me how';

function CheckButton({ problem, entryStore, ...button }) {
  const isUnfinished = useStore(
    entryStore,
    (entry) => markAnswer(problem, entryToText(entry)) === 'unreadable',
  );
  return <Button title="Check" icon="checkmark-sharp" disabled={isUnfinished} {...button} />;
}

/** Check, which on a short screen shares its row with help and the pad's last keys. */
export function CheckRow({ problem, layout, entryStore, onKey, onHelp, onCheck }) {
  return (
    <View style={[styles.row, { gap: layout.gap }]}>
      {layout.isShort && problem.example && (
        <Tactile label={HELP} onPress={onHelp} style={styles.key}>
          <Icon name="bulb-outline" color="mint" />
        </Tactile>
      )}
      <CheckButton
        problem={problem}
        entryStore={entryStore}
        onPress={onCheck}
        style={[styles.check, { minHeight: layout.button }]}
      />
      {arrangePad(problem, layout).besideCheck.map((name) => (
        <PadKey key={name} name={name} onKey={onKey} style={styles.key} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  check: { flex: 1 },
  key: { width: sizes.field },
});
