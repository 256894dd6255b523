import { Card } from '@/Components/Common';
import { ScoreRow } from './ScoreRow';

export function ChaptersCard({ dashboard, open }) {
  return (
    <Card title="Chapters, weakest first">
      {dashboard.chapters.map(({ chapter, ...score }) => (
        <ScoreRow
          key={chapter}
          title={chapter}
          score={score}
          onPress={() => open('Chapter', { chapter })}
        />
      ))}
    </Card>
  );
}
