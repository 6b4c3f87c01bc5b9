import Database from "better-sqlite3";
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
} from "kysely";
import { LRUCache } from "lru-cache";
import { withPortableParameters } from "./portable.js";

const Compiler = withPortableParameters(SqliteQueryCompiler);
const BEGIN = CompiledQuery.raw("begin immediate");

/** Kysely prepares every query anew, which costs more than running most of them. */
class CachingDatabase extends Database {
  #statements = new LRUCache({
    max: 300,
    memoMethod: (sql) => super.prepare(sql),
  });

  prepare(sql) {
    return this.#statements.memo(sql);
  }
}

/** So that a migration which is cut short leaves nothing behind. */
class Adapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

/** Gives SQLite PostgreSQL's `pg_notify`: heard after the commit, forgotten on rollback. */
class Driver extends SqliteDriver {
  #pending = [];
  #database;
  #deliver;

  constructor(database, deliver) {
    super({ database });
    this.#database = database;
    this.#deliver = deliver;
    database.function("pg_notify", (_channel, text) => {
      this.#pending.push(text);
      return null;
    });
  }

  // A deferred transaction that reads first fails at once if a command wrote meanwhile.
  async beginTransaction(connection) {
    await connection.executeQuery(BEGIN);
  }

  async commitTransaction(connection) {
    try {
      await super.commitTransaction(connection);
    } catch (error) {
      this.#pending = [];
      throw error;
    }
  }

  async rollbackTransaction(connection) {
    this.#pending = [];
    // A full disk makes SQLite roll back by itself; a second rollback would hide that error.
    if (this.#database.inTransaction)
      await super.rollbackTransaction(connection);
  }

  async releaseConnection() {
    const committed = this.#pending.splice(0);
    await super.releaseConnection();
    committed.forEach(this.#deliver);
  }
}

/** The SQLite engine: a commit is on disk when it returns. */
export function sqlite(file) {
  const database = new CachingDatabase(file);
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  // A page that a rush rewrites many times is then copied from the log once. The log may reach 16 MB.
  database.pragma("wal_autocheckpoint = 4000");
  database.pragma("foreign_keys = ON");
  // Erased positions and deleted accounts must not linger in free pages.
  database.pragma("secure_delete = ON");

  let listener;
  const driver = new Driver(database, (text) => listener?.onMessage(text));
  return {
    dialect: Object.assign(new SqliteDialect({ database }), {
      createDriver: () => driver,
      createAdapter: () => new Adapter(),
      createQueryCompiler: () => new Compiler(),
    }),
    async listen(_channel, handlers) {
      listener = handlers;
      handlers.onState(true);
      return () => (listener = undefined);
    },
  };
}
