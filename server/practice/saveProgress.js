/** Stores where the rules left a locked child, with the plan from there and any grade move. */
export async function saveProgress({ database }, child, change, transaction) {
  const { progress, adjustment, plan, sessionId, at } = change;
  await child.update(
    { progress, plan, recommendedGrade: progress.grade, currentUnitId: progress.unitId },
    { transaction },
  );
  if (!adjustment) return;
  await database.models.GradeAdjustment.create(
    { ...adjustment, childId: child.id, sessionId, at },
    { transaction },
  );
}
