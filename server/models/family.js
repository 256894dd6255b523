import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';

const { BOOLEAN, DATE, INTEGER, JSONB, TEXT, UUID } = DataTypes;

export function defineFamilyModels(sequelize) {
  const Slot = sequelize.define('Slot', {
    id: uuidKey(),
    parentId: UUID,
    productId: TEXT,
    transactionId: TEXT,
    expiresAt: DATE,
    skipsGrace: BOOLEAN,
    createdAt: DATE,
  });

  const Child = sequelize.define(
    'Child',
    {
      id: uuidKey(),
      parentId: UUID,
      slotId: UUID,
      nickname: TEXT,
      avatarKey: TEXT,
      schoolGrade: INTEGER,
      recommendedGrade: INTEGER,
      currentUnitId: UUID,
      readAloud: BOOLEAN,
      waitForNext: BOOLEAN,
      progress: JSONB,
      plan: JSONB,
      createdAt: DATE,
      deletedAt: DATE,
    },
    { defaultScope: { where: { deletedAt: null } } },
  );

  Child.belongsTo(Slot, { as: 'slot', foreignKey: 'slotId' });
  Slot.hasOne(Child, { as: 'child', foreignKey: 'slotId' });
}
