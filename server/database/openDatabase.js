import { QueryTypes, Sequelize } from 'sequelize';
import { defineModels } from '../models/index.js';

/** Connects on first use, and again whenever a connection is lost. */
export function openDatabase({ databaseUrl, poolSize = 1 }) {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: poolSize, acquire: 15_000, idle: 60_000 },
    dialectOptions: {
      application_name: 'tenleaf',
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      // A server that vanishes in mid-transaction must not keep a child locked.
      idle_in_transaction_session_timeout: 60_000,
    },
  });

  return {
    sequelize,
    models: defineModels(sequelize),
    transaction: (...args) => sequelize.transaction(...args),
    /** Runs SQL with `$name` parameters from `bind`, and gives its rows. */
    query: (sql, bind, transaction) =>
      sequelize.query(sql, { bind, transaction, type: QueryTypes.SELECT }),
    close: () => sequelize.close(),
  };
}
