export async function up(db) {
  const required = (column) => column.notNull();

  await db.schema
    .createTable("assistance")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("kind", "text", required)
    .addColumn("channel", "text", required)
    .addColumn("stage", "integer", required)
    .addColumn("createdAt", "text", required)
    .addColumn("receivedAt", "text", required)
    .addColumn("delayS", "integer", required)
    .addColumn("installationId", "text")
    .addColumn("userId", "text", (column) =>
      column.references("users.id").onDelete("set null"),
    )
    .addColumn("reason", "text")
    .addColumn("personsOnBoard", "integer")
    .addColumn("note", "text", required)
    .addColumn("lat", "double precision")
    .addColumn("lon", "double precision")
    .addColumn("fixAt", "text")
    .addColumn("position", "text")
    .addColumn("positionAt", "text")
    .addColumn("sender", "text", required)
    .addColumn("search", "text", required)
    .addColumn("heading", "text")
    .addColumn("smsId", "text")
    .addColumn("smsNote", "text")
    .addColumn("smsFrom", "text")
    .addColumn("acknowledgedAt", "text")
    .addColumn("acknowledgedBy", "text")
    .addColumn("passedToRescueAt", "text")
    .addColumn("cancelledAt", "text")
    .addColumn("closedAt", "text")
    .addColumn("erasedAt", "text")
    .execute();

  // `search` rides in the queue's index so that a search reads no rows but its matches.
  await db.schema
    .createIndex("assistance_queue")
    .on("assistance")
    .columns(["stage", "receivedAt", "id", "search"])
    .execute();
  for (const column of ["heading", "smsId", "userId"]) {
    await db.schema
      .createIndex(`assistance_${column}`)
      .on("assistance")
      .column(column)
      .where(column, "is not", null)
      .execute();
  }

  await db.schema
    .createTable("assistancePositions")
    .addColumn("assistanceId", "text", (column) =>
      column.notNull().references("assistance.id").onDelete("cascade"),
    )
    .addColumn("slot", "integer", required)
    .addColumn("at", "text", required)
    .addColumn("lat", "double precision", required)
    .addColumn("lon", "double precision", required)
    .addPrimaryKeyConstraint("assistancePositions_key", [
      "assistanceId",
      "slot",
    ])
    .execute();
}
