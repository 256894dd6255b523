import { Card, ListRow } from '@/Components/Common';
import { percentText } from './wording/figures';
import { waysToHelp, weakestChapter } from './wording/waysToHelp';

/** On a phone the full cards are a long scroll down, so their headlines come first. */
export function GlanceCard({ dashboard, open }) {
  const weakest = weakestChapter(dashboard);
  const [{ icon, tone, title, opens }] = waysToHelp(dashboard);
  return (
    <Card>
      {weakest && (
        <ListRow
          icon="flag-outline"
          tone="amber"
          title={`${weakest.chapter}, ${percentText(weakest)}`}
          subtitle="The weakest chapter"
          onPress={() => open('Chapter', { chapter: weakest.chapter })}
        />
      )}
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle="One thing for tonight"
        onPress={() => open(...opens)}
      />
    </Card>
  );
}
