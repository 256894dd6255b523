import { StyleSheet, View } from 'react-native';
import { Card, ListRow, Text } from '@/Components/Common';
import { ProblemView } from '@/Components/Problem';
import { colors, fontSizes, radii, sizes, space } from '@/theme';
import { AnswerChips } from './AnswerChips';
import { waysToHelp } from './wording/waysToHelp';

const FIGURE_HEIGHT = 140;

export function HelpCard({ dashboard, open }) {
  return (
    <Card title="How you can help">
      {waysToHelp(dashboard).map(({ icon, tone, title, evidence, example, advice, opens }) => (
        <View key={title} style={styles.way}>
          <ListRow
            icon={icon}
            tone={tone}
            title={title}
            subtitle={evidence}
            onPress={() => open(...opens)}
          />
          {example && (
            <View style={styles.example}>
              <ProblemView
                problem={example.problem}
                given={example.given}
                size={fontSizes.body}
                figureHeight={FIGURE_HEIGHT}
              />
              <AnswerChips answer={example} />
            </View>
          )}
          <Text variant="small">{advice}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  way: {
    gap: space.sm,
    paddingTop: space.md,
    borderTopWidth: sizes.border,
    borderColor: colors.raised,
  },
  example: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.chip,
    backgroundColor: colors.background,
  },
});
