export async function up(db) {
  // Each list is one JSON document: it is small, always read whole, and its rules span its records.
  await db.schema
    .createTable("directoryLists")
    .addColumn("name", "text", (column) => column.primaryKey())
    .addColumn("version", "text", (column) => column.notNull())
    .addColumn("content", "text", (column) => column.notNull())
    .execute();
}
