/** Runs `seed(trx)` once in the life of a database, however many servers start together. */
export function seedOnce(db, name, seed) {
  return db.transaction().execute(async (trx) => {
    const first = await trx
      .insertInto("facts")
      .values({ name: `seeded:${name}`, value: new Date().toISOString() })
      .onConflict((conflict) => conflict.doNothing())
      .returning("name")
      .executeTakeFirst();
    if (first) await seed(trx);
  });
}
