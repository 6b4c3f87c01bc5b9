import { sql } from "kysely";

// The queue is searched with "oe" and "ae" for the ligatures, as every other list is.
export async function up(db) {
  await sql`
    update assistance set search = replace(replace(search, 'œ', 'oe'), 'æ', 'ae')
    where search like '%œ%' or search like '%æ%'
  `.execute(db);
}
