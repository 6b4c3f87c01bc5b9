import { sql } from "kysely";

const required = (column) => column.notNull();

const NEW_COLUMNS = {
  registerEntries: ["holderName", "validFrom", "validUntil", "towingCover"],
  // What the customer typed, kept once an operator has tied the link to an entry.
  policies: ["typedNumber", "typedBoat"],
  claims: ["awaitedPhotoIds"],
};

export async function up(db) {
  for (const [table, columns] of Object.entries(NEW_COLUMNS))
    for (const column of columns)
      await db.schema.alterTable(table).addColumn(column, "text").execute();
  await db.schema
    .alterTable("claims")
    .addColumn("utcOffsetMinutes", "integer")
    .execute();

  // Finds an entry by its boat or holder. Unlike more indexes on the entries, it can be filled in order.
  await db.schema
    .createTable("registerKeys")
    .addColumn("editionId", "text", required)
    .addColumn("key", "text", required)
    .addColumn("numberKey", "text", required)
    .execute();
  await sql`
    insert into "registerKeys"
    select "editionId", "boatKey", "numberKey" from "registerEntries"
    union all
    select "editionId", "holderEmail", "numberKey" from "registerEntries" where "holderEmail" <> ''
  `.execute(db);
  await db.schema
    .createIndex("registerKeys_key")
    .on("registerKeys")
    .columns(["editionId", "key"])
    .execute();

  // A refusal belongs to an address, so that it outlives the link and the account.
  await db.schema
    .createTable("policyRefusals")
    .addColumn("email", "text", required)
    .addColumn("numberKey", "text", required)
    .addColumn("boatKey", "text", required)
    .addPrimaryKeyConstraint("policyRefusals_key", [
      "email",
      "numberKey",
      "boatKey",
    ])
    .execute();
  await sql`
    insert into "policyRefusals"
    select users.email, "numberKey", "boatKey"
    from policies join users on users.id = policies."userId"
    where status = 'refused'
  `.execute(db);
}
