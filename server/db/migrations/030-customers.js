const required = (column) => column.notNull();
const key = (column) => column.primaryKey();

export async function up(db, types) {
  // An import fills a new edition beside the current one, so no long transaction is needed.
  await db.schema
    .createTable("registerEditions")
    .addColumn("id", "text", key)
    .addColumn("startedAt", "text", required)
    .addColumn("importedAt", "text")
    .addColumn("importedBy", "text", required)
    .addColumn("count", "integer")
    .addColumn("state", "text", required)
    .execute();
  await db.schema
    .createTable("registerEntries")
    .addColumn("editionId", "text", required)
    .addColumn("numberKey", "text", required)
    .addColumn("boatKey", "text", required)
    .addColumn("holderEmail", "text", required)
    .addColumn("policyNumber", "text", required)
    .addColumn("boatName", "text", required)
    .execute();
  await index(db, "registerEntries", ["editionId", "numberKey"]);

  await db.schema
    .createTable("policies")
    .addColumn("id", "text", key)
    .addColumn("userId", "text", (column) =>
      column.notNull().references("users.id").onDelete("cascade"),
    )
    .addColumn("numberKey", "text", required)
    .addColumn("boatKey", "text", required)
    .addColumn("policyNumber", "text", required)
    .addColumn("boatName", "text", required)
    .addColumn("status", "text", required)
    .addColumn("createdAt", "text", required)
    .addUniqueConstraint("policies_once", ["userId", "numberKey", "boatKey"])
    .execute();
  await index(db, "policies", ["status", "createdAt", "id"]);

  // A claim copies its policy and address: the insurer keeps it when the link or the account goes.
  await db.schema
    .createTable("claims")
    .addColumn("id", "text", key)
    .addColumn("userId", "text", (column) =>
      column.references("users.id").onDelete("set null"),
    )
    .addColumn("email", "text", required)
    .addColumn("policyId", "text", required)
    .addColumn("policyNumber", "text", required)
    .addColumn("boatName", "text", required)
    .addColumn("searchKey", "text", required)
    .addColumn("type", "text", required)
    .addColumn("status", "text", required)
    .addColumn("revision", "integer", required)
    .addColumn("occurredAt", "text", required)
    .addColumn("createdAt", "text", required)
    .addColumn("updatedAt", "text", required)
    .addColumn("lat", "double precision")
    .addColumn("lon", "double precision")
    .addColumn("thirdParty", "integer", required)
    .addColumn("thirdPartyInfo", "text")
    .addColumn("description", "text", required)
    .execute();
  await index(db, "claims", ["userId", "createdAt", "id"]);
  await index(db, "claims", ["status", "createdAt", "id"]);
  await index(db, "claims", ["createdAt", "id"]);

  await db.schema
    .createTable("claimPhotos")
    .addColumn("claimId", "text", (column) =>
      column.notNull().references("claims.id").onDelete("cascade"),
    )
    .addColumn("id", "text", required)
    .addColumn("rank", "integer", required)
    .addColumn("thumbnail", types.binary, required)
    .addColumn("image", types.binary, required)
    .addPrimaryKeyConstraint("claimPhotos_key", ["claimId", "id"])
    .execute();
}

function index(db, table, columns) {
  return db.schema
    .createIndex(`${table}_${columns[0]}`)
    .on(table)
    .columns(columns)
    .execute();
}
