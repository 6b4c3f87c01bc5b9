import { isPostgres, portableValue } from "./portable.js";

class Blank {
  constructor(row, name) {
    this.row = row;
    this.name = name;
  }
}

const blankRow = (names, row) =>
  Object.fromEntries(names.map((name) => [name, new Blank(row, name)]));

/**
 * For the few queries that a call for help waits on, which Kysely takes longer to build than the
 * database to run. `build(db, values)` is called once, with blanks, so it must not look at them.
 * The result is `run(db, values)`, which resolves to the rows found. Both may take several sets of
 * `values` with the same names, and the query is then built once for each number of them.
 */
export function prepared(build) {
  const compiled = new Map();
  return async (db, ...given) => {
    const names = Object.keys(given[0]);
    const key = `${isPostgres(db)} ${given.length} ${names}`;
    if (!compiled.has(key)) {
      const blanks = given.map((_values, row) => blankRow(names, row));
      compiled.set(key, build(db, ...blanks).compile(db));
    }
    const query = compiled.get(key);
    const parameters = query.parameters.map((each) =>
      each instanceof Blank ? portableValue(given[each.row][each.name]) : each,
    );
    const { rows } = await db.executeQuery({ ...query, parameters });
    return rows;
  };
}

// Each length of list is a statement of its own, and the database keeps only so many.
const LONGEST_LIST = 20;

/** The same for a list of `values` of any length, such as a rush of requests brings: `build(db, list)`, `run(db, list)`. */
export function preparedForList(build) {
  const run = prepared((db, ...list) => build(db, list));
  return async (db, list) => {
    const found = [];
    for (let first = 0; first < list.length; first += LONGEST_LIST)
      found.push(
        ...(await run(db, ...list.slice(first, first + LONGEST_LIST))),
      );
    return found;
  };
}
