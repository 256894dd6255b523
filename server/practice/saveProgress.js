/** Stores where the rules left a locked child, with the plan from there and any grade move. */
export async function saveProgress({ database }, child, change, transaction) {
  const { progress, adjustment, plan, sessionId, at } = change;
  const { grade, unitId } = progress;
  await database.query(
    `UPDATE children SET progress = $progress, plan = $plan, recommended_grade = $grade,
       current_unit_id = $unitId WHERE id = $id`,
    { id: child.id, progress, plan, grade, unitId },
    transaction,
  );
  child.set({ progress, plan, recommendedGrade: grade, currentUnitId: unitId }, { raw: true });
  if (!adjustment) return;
  await database.models.GradeAdjustment.create(
    { ...adjustment, childId: child.id, sessionId, at },
    { transaction },
  );
}
