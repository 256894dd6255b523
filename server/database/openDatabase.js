import { userInfo } from 'node:os';
import pg from 'pg';
import { ConnectionError, QueryTypes, Sequelize, Transaction } from 'sequelize';
import { defineModels } from '../models/index.js';

// As psql does. The driver would fall back on $USER, which a service may not have.
const userFor = ({ username, searchParams }) =>
  username || searchParams.get('user') || process.env.PGUSER || userInfo().username;

/** Covers a connection that is cut while Sequelize is still setting it up. */
class Client extends pg.Client {
  constructor(config) {
    super(config);
    // Sequelize starts listening a moment too late, and an unheard error ends the process.
    this.on('error', () => {});
  }

  // Only the setting-up query asks for a promise, and Sequelize would pass its error on unnamed.
  query(...query) {
    return super.query(...query)?.catch((error) => Promise.reject(new ConnectionError(error)));
  }
}

/** Connects on first use, and again whenever a connection is lost. */
export function openDatabase({ databaseUrl, poolSize = 1 }) {
  const sequelize = new Sequelize(databaseUrl, {
    username: userFor(new URL(databaseUrl)),
    dialectModule: { ...pg, Client },
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: poolSize, acquire: 15_000, idle: 60_000 },
    dialectOptions: {
      application_name: 'tenleaf',
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      // A server that vanishes in mid-transaction must not keep a child locked.
      idle_in_transaction_session_timeout: 60_000,
      // Once the tables are large, PostgreSQL would spend 30 ms compiling a query that runs in 2.
      options: '-c jit=off',
    },
  });

  /** Runs SQL with `$name` parameters from `bind`, and gives its rows. */
  const query = (sql, bind, transaction) =>
    sequelize.query(sql, { bind, transaction, type: QueryTypes.SELECT });

  /** Several times cheaper than `bulkCreate`, but fills in no default: not even an id. */
  function insertMany(Model, records, transaction) {
    const columns = Object.entries(Model.getAttributes());
    const toRow = (record) =>
      Object.fromEntries(columns.map(([name, { field }]) => [field, record[name]]));
    const table = Model.getTableName();
    const names = columns.map(([, { field }]) => `"${field}"`).join();
    return query(
      `INSERT INTO ${table} (${names}) SELECT ${names} FROM json_populate_recordset(NULL::${table}, $rows)`,
      { rows: JSON.stringify(records.map(toRow)) },
      transaction,
    );
  }

  return {
    sequelize,
    models: defineModels(sequelize),
    transaction: (work) => sequelize.transaction(work),
    /** A transaction whose reads all see one moment. */
    snapshot: (work) =>
      sequelize.transaction({ isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ }, work),
    query,
    insertMany,
    close: () => sequelize.close(),
  };
}
