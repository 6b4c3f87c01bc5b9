import { sql } from "kysely";
import { preparedForList } from "../db/prepared.js";
import { watchForFloods } from "./floods.js";
import { placePost } from "./placing.js";
import { applyPost, openFromPost } from "./posts.js";
import { inTurn, saveEdits } from "./saving.js";

const MAX_BATCH = 100;

const headingsOf = ({ contacts }) =>
  contacts.map(({ heading }) => heading).filter(Boolean);
const namesOf = ({ contacts, installationId }) =>
  [installationId, ...contacts.map(({ id }) => id)].filter(Boolean);

const selectKnown = preparedForList((_db, contacts) => {
  const each = (name) => sql.join(contacts.map((contact) => contact[name]));
  return sql`
    select id as name from "caseContacts" where id in (${each("id")})
    union select "installationId" from "caseContacts" where "installationId" in (${each("installationId")})
    union select heading from "caseContacts" where heading in (${each("heading")}) and kind = 'sms'
  `;
});

/** Which of these posts' ids, phones and texts the desk has met before. */
async function findKnown(trx, posts) {
  const contacts = posts.flatMap(({ contacts, installationId }) =>
    contacts.map(({ id, heading = null }) => ({ id, installationId, heading })),
  );
  const rows = await selectKnown(trx, contacts);
  return new Set(rows.map(({ name }) => name));
}

/** Posts that owe nothing to the past are inserted together. Each of the others is placed in turn. */
async function store(app, trx, posts, floods) {
  const known = await findKnown(trx, posts);
  const opened = new Map();
  for (const post of posts) {
    const names = namesOf(post);
    if (![...names, ...headingsOf(post)].some((name) => known.has(name))) {
      const edit = openFromPost(post);
      applyPost(edit, post, post);
      edit.record.flood = floods.count(post.source);
      opened.set(post, edit);
    }
    names.forEach((name) => known.add(name));
  }
  await saveEdits(app, trx, [...opened.values()]);

  const results = [];
  for (const post of posts) {
    const { record, messages } = opened.get(post) ?? {};
    results.push(
      record
        ? { record, messages, created: true }
        : await placePost(app, trx, post, floods),
    );
  }
  await floods.markEarlierCases(trx);
  return results;
}

/**
 * Returns `accept(post)`, which resolves as `placePost` does once the post is on disk.
 * Posts that arrive close behind each other share one commit, so a rush costs few disk flushes,
 * while a lone request waits for no timer.
 */
export function createIntake(app) {
  const floods = watchForFloods(app);
  let waiting = [];

  async function commit(batch) {
    try {
      const posts = batch.map(({ post }) => post);
      const results = await inTurn(app.db, (trx) =>
        store(app, trx, posts, floods),
      );
      batch.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      if (batch.length === 1) batch[0].reject(error);
      // One post that the database refuses must not sink the others.
      else for (const single of batch) commit([single]);
    }
  }

  // It gathers for as long as each turn of the event loop brings more.
  function flush(countLastTurn) {
    if (waiting.length > countLastTurn && waiting.length < MAX_BATCH) {
      setImmediate(flush, waiting.length);
      return;
    }
    const all = waiting;
    waiting = [];
    while (all.length > 0) commit(all.splice(0, MAX_BATCH));
  }

  return (post) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ post, resolve, reject }) === 1) setImmediate(flush, 0);
    });
}
