import { presentSlot } from '../slots/present.js';

export const presentChild = (child, now) => ({
  id: child.id,
  nickname: child.nickname,
  avatarKey: child.avatarKey,
  schoolGrade: child.schoolGrade,
  recommendedGrade: child.recommendedGrade,
  currentUnitId: child.currentUnitId,
  slotId: child.slotId,
  readAloud: child.readAloud,
  waitForNext: child.waitForNext,
  slot: presentSlot(child.slot, now, child),
});
