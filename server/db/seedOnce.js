const factOf = (name) => `seeded:${name}`;

/** Whether `seedOnce` has run under this name. */
export const isSeeded = async (db, name) =>
  Boolean(
    await db
      .selectFrom("facts")
      .select("name")
      .where("name", "=", factOf(name))
      .executeTakeFirst(),
  );

/** Runs `seed(trx)` once in the life of a database, however many servers start together. */
export function seedOnce(db, name, seed) {
  return db.transaction().execute(async (trx) => {
    const first = await trx
      .insertInto("facts")
      .values({ name: factOf(name), value: new Date().toISOString() })
      .onConflict((conflict) => conflict.doNothing())
      .returning("name")
      .executeTakeFirst();
    if (first) await seed(trx);
  });
}
