const required = (column) => column.notNull();
const key = (column) => column.primaryKey().notNull();
const ownedByUser = (column) =>
  column.references("users.id").onDelete("cascade");

export async function up(db) {
  const table = (name) => db.schema.createTable(name);
  const index = (name, ...columns) =>
    db.schema
      .createIndex(`${name}_${columns[0]}`)
      .on(name)
      .columns(columns)
      .execute();

  await table("facts")
    .addColumn("name", "text", key)
    .addColumn("value", "text", required)
    .execute();

  await table("users")
    .addColumn("id", "text", key)
    .addColumn("email", "text", (column) => column.notNull().unique())
    .addColumn("createdAt", "text", required)
    .execute();

  await table("operators")
    .addColumn("email", "text", key)
    .addColumn("createdAt", "text", required)
    .execute();

  await table("signInCodes")
    .addColumn("email", "text", key)
    .addColumn("codeHash", "text", required)
    .addColumn("tries", "integer", required)
    .addColumn("expiresAt", "text", required)
    .execute();

  await table("sessions")
    .addColumn("id", "text", key)
    .addColumn("userId", "text", (column) => ownedByUser(column).notNull())
    .addColumn("createdAt", "text", required)
    .addColumn("expiresAt", "text", required)
    .execute();
  await index("sessions", "userId");

  await table("attempts")
    .addColumn("id", "text", key)
    .addColumn("count", "integer", required)
    .addColumn("expiresAt", "text", required)
    .execute();

  await table("devices")
    .addColumn("id", "text", key)
    .addColumn("sessionId", "text", (column) =>
      column.references("sessions.id").onDelete("set null"),
    )
    .addColumn("platform", "text")
    .addColumn("registeredAt", "text", required)
    .execute();
  await index("devices", "sessionId");

  await table("pushMessages")
    .addColumn("id", "bigint", key)
    .addColumn("installationId", "text")
    .addColumn("userId", "text", ownedByUser)
    .addColumn("message", "text", required)
    .addColumn("sentAt", "text", required)
    .execute();
  await index("pushMessages", "installationId", "id");
  await index("pushMessages", "userId", "id");

  await table("auditTrail")
    .addColumn("id", "text", key)
    .addColumn("at", "text", required)
    .addColumn("actor", "text", required)
    .addColumn("action", "text", required)
    .addColumn("subject", "text", required)
    .addColumn("detail", "text")
    .execute();
  await index("auditTrail", "subject", "id");
}
