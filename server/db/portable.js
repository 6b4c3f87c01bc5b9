import { PostgresAdapter, sql } from "kysely";

const TURN_LOCK = 1_852_196;

/** Whether this connection or transaction is on PostgreSQL. */
export const isPostgres = (db) =>
  db.getExecutor().adapter instanceof PostgresAdapter;

/**
 * Waits until no other transaction that called this is running, on any server, and keeps the turn
 * until `trx` ends. On SQLite every transaction runs alone anyway.
 */
export async function takeTurn(trx) {
  if (isPostgres(trx))
    await sql`select pg_advisory_xact_lock(${TURN_LOCK})`.execute(trx);
}

/** A value that both engines accept: SQLite refuses booleans, and PostgreSQL the NUL character. */
export function portableValue(value) {
  if (typeof value === "boolean") return Number(value);
  return typeof value === "string" ? value.replaceAll("\0", "") : value;
}

/** A query compiler all of whose parameters are such values. */
export const withPortableParameters = (Compiler) =>
  class extends Compiler {
    addParameter(value) {
      super.addParameter(portableValue(value));
    }
  };

const UNAVAILABLE_CODE =
  /^(SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)|ECONN|ETIMEDOUT|EPIPE|E(HOST|NET)UNREACH|ENOSPC|08|53|57|58|25006|40P01)/;
// The pg driver gives these failures no code.
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Whether an error means "the database is down, busy or full", which passes, and not a fault of ours. */
export const isUnavailable = (error) =>
  UNAVAILABLE_CODE.test(error.code) || UNAVAILABLE_MESSAGE.test(error.message);

// SQLite reports a full disk as an I/O error when it cannot make or grow its side files.
const NO_ROOM_CODE =
  /^(SQLITE_(FULL|IOERR_(WRITE|TRUNCATE|SHMOPEN|SHMSIZE|FSYNC))|ENOSPC|EDQUOT|EFBIG|53100)$/;

/** Whether an error means that the disk takes no more. */
export const isOutOfRoom = (error) => NO_ROOM_CODE.test(error.code);
