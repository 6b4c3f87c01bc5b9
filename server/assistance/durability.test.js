import assert from "node:assert/strict";
import { test } from "node:test";

import { readConfig } from "../config.js";
import { openDatabase } from "../db/connect.js";
import { freshEnvironment } from "../testing/environment.js";
import { spawnServer } from "../testing/processes.js";
import { aRequest } from "./testing.js";

const ROUNDS = 20;
const PHONES = 16;

test(`${ROUNDS} rounds of kill -9 under load lose no answered request`, async (t) => {
  const { env, remove } = await freshEnvironment();
  t.after(remove);
  const answered = [];
  const unanswered = [];

  for (let round = 0; round < ROUNDS; round++) {
    const server = await spawnServer(env);
    const killAt = answered.length + 30 + round * 3;
    // Like real phones, these first repeat what the last server never answered.
    const phone = async (request = aRequest()) => {
      for (; ; request = aRequest()) {
        const response = await fetch(`${server.url}/assistance`, {
          method: "POST",
          headers: { "content-type": "application/json" },
          body: JSON.stringify(request),
        }).catch(() => null);
        if (!response) return unanswered.push(request);
        assert.ok(response.ok, `answered ${response.status}`);
        if (answered.push(request.id) === killAt) server.stop("SIGKILL");
        await response.arrayBuffer().catch(() => null);
      }
    };
    const repeats = unanswered.splice(0);
    await Promise.all(
      Array.from({ length: PHONES }, (_, n) => phone(repeats[n])),
    ).finally(() => server.stop("SIGKILL"));
    assert.ok(answered.length >= killAt);
  }

  const { db } = await openDatabase(readConfig(env));
  const rows = await db.selectFrom("cases").select("id").execute();
  await db.destroy();
  const stored = new Set(rows.map(({ id }) => id));
  assert.deepEqual(
    answered.filter((id) => !stored.has(id)),
    [],
  );
  assert.ok(rows.length <= answered.length + unanswered.length);
});
