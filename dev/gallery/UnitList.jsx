import { Card, Header, ListRow, Screen, Text } from '@/Components/Common';
import { Segments } from '@/Components/Dashboard/Segments';

export function UnitList({ units, grade, onGrade, onLesson }) {
  const grades = [...new Set(units.map((unit) => unit.grade))].map((value) => ({
    value,
    title: String(value),
    label: `Grade ${value}`,
  }));

  return (
    <Screen header={<Header title="Problem gallery" />}>
      <Text variant="label">Grade</Text>
      <Segments options={grades} value={grade} onChange={onGrade} />
      {units
        .filter((unit) => unit.grade === grade)
        .map((unit) => (
          <Card key={unit.key} title={unit.title}>
            {unit.lessons.map(({ key, title }) => (
              <ListRow key={key} title={title} subtitle={key} onPress={() => onLesson(key)} />
            ))}
          </Card>
        ))}
    </Screen>
  );
}
