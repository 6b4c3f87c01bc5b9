import { isPostgres, portableValue } from "./portable.js";

class Blank {
  constructor(name) {
    this.name = name;
  }
}

/**
 * For the few queries that a call for help waits on, which Kysely takes longer to build than the
 * database to run. `build(db, values)` is called once, with blanks, so it must not look at them.
 * The result is `run(db, values)`, which resolves to the rows.
 */
export function prepared(build) {
  const compiled = new Map();
  return async (db, values) => {
    const names = Object.keys(values);
    const key = `${isPostgres(db)} ${names}`;
    if (!compiled.has(key)) {
      const blanks = Object.fromEntries(
        names.map((name) => [name, new Blank(name)]),
      );
      compiled.set(key, build(db, blanks).compile(db));
    }
    const query = compiled.get(key);
    const parameters = query.parameters.map((each) =>
      each instanceof Blank ? portableValue(values[each.name]) : each,
    );
    const { rows } = await db.executeQuery({ ...query, parameters });
    return rows;
  };
}
