import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

export function defineAccountModels(sequelize) {
  sequelize.define(
    'Parent',
    {
      id: uuidKey(),
      email: { type: TEXT, field: 'auth_subject' },
      passwordHash: TEXT,
      createdAt: DATE,
      deletionRequestedAt: DATE,
    },
    { defaultScope: { where: { deletionRequestedAt: null } } },
  );

  sequelize.define('Token', {
    hash: { type: TEXT, primaryKey: true },
    parentId: UUID,
    signedInAt: DATE,
    lastUsedAt: DATE,
  });

  sequelize.define('ResetCode', {
    parentId: { type: UUID, primaryKey: true },
    hash: TEXT,
    expiresAt: DATE,
    tries: INTEGER,
  });

  sequelize.define(
    'Feedback',
    { id: uuidKey(), parentId: UUID, text: TEXT, createdAt: DATE, mailDueAt: DATE },
    { tableName: 'feedback' },
  );
}
