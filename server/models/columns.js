import { DataTypes } from 'sequelize';

export const uuidKey = () => ({
  type: DataTypes.UUID,
  defaultValue: DataTypes.UUIDV4,
  primaryKey: true,
});
