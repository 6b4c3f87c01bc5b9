import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { after, before, describe, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { aRequest } from "../assistance/testing.js";
import { openSession } from "../auth/sessions.js";
import { openDatabase } from "../db/connect.js";
import { createPush } from "../push/messages.js";
import { freshEnvironment } from "../testing/environment.js";
import { eventually } from "../testing/eventually.js";
import { httpCaller } from "../testing/http.js";
import { startPostgres } from "../testing/postgres.js";
import { spawnServer } from "../testing/processes.js";
import { connectConsole, connectPhone } from "../testing/sockets.js";
import { newInstallation } from "../testing/testApp.js";

const skip = !process.env.TEST_DATABASE_URL && "runs with npm test -- postgres";

/** Does as the console does: reconnects, and reads the queue only when the socket says to. */
function watchQueue(server, operator) {
  const view = { ids: [], open: true };
  let stale = false;
  let connection;

  async function read() {
    const ids = [];
    for (let cursor = ""; cursor !== null;) {
      const { body } = await server.call(
        "GET",
        `/operator/assistance?view=all&limit=200&cursor=${cursor}`,
        { as: operator },
      );
      ids.push(...body.items.map(({ id }) => id));
      cursor = body.next;
    }
    view.ids = ids.sort();
  }
  const loop = async (step) => {
    while (view.open) await Promise.all([step(), sleep(50)]);
  };
  const running = Promise.all([
    loop(async () => {
      connection = connectConsole(server.url, operator);
      connection.socket.on("frame", () => (stale = true));
      if (await connection.ready) stale = true;
      await connection.closed;
    }),
    loop(async () => {
      if (!stale) return;
      stale = false;
      await read().catch(() => {});
    }),
  ]);
  view.close = () => {
    view.open = false;
    connection.socket.terminate();
    return running;
  };
  return view;
}

// It has a PostgreSQL of its own, because it crashes it.
describe("two servers, started together on one PostgreSQL", { skip }, () => {
  let postgres, fresh, db, first, second, operator;

  before(async () => {
    postgres = await startPostgres();
    fresh = await freshEnvironment(postgres.url);
    const start = async () => {
      const server = await spawnServer(fresh.env);
      return { ...server, call: httpCaller(server.url) };
    };
    await Promise.all([
      start().then((server) => (first = server)),
      start().then((server) => (second = server)),
    ]);
    ({ db } = await openDatabase({ databaseUrl: fresh.env.DATABASE_URL }));
    const { token } = await openSession(db, "operator@example.com");
    operator = { token, headers: { authorization: `Bearer ${token}` } };
  });

  after(async () => {
    await Promise.all([
      first?.stop("SIGKILL"),
      second?.stop("SIGKILL"),
      db?.destroy(),
    ]);
    await fresh.remove().finally(postgres.remove);
  });

  test("migrate and seed once", async () => {
    const applied = await db
      .selectFrom("kysely_migration")
      .select("name")
      .orderBy("name")
      .execute();
    const files = await readdir(new URL("../db/migrations", import.meta.url));
    assert.deepEqual(
      applied.map(({ name }) => `${name}.js`),
      files.sort(),
    );
    const { body } = await first.call("GET", "/operator/audit", {
      as: operator,
    });
    assert.equal(
      body.items.filter(({ action }) => action === "operator.added").length,
      1,
    );
  });

  test("carry a request to a console on the other, and its status back", async () => {
    const phone = newInstallation();
    const [desk, pushes] = [
      connectConsole(second.url, operator),
      connectPhone(first.url, phone),
    ];
    await Promise.all([desk.ready, pushes.ready]);

    await first.call("POST", "/assistance", {
      as: phone,
      body: aRequest({ id: "across" }),
    });
    await eventually(() => assert.equal(desk.frames[0].type, "case.changed"));
    await second.call("PATCH", "/operator/assistance/across", {
      as: operator,
      body: { status: "acknowledged" },
    });
    await eventually(() =>
      assert.equal(pushes.messages()[0].status, "acknowledged"),
    );
  });

  test("make one case of what one phone sends to both at once", async () => {
    const as = newInstallation();
    const answers = await Promise.all(
      Array.from({ length: 10 }, (_, n) =>
        (n % 2 ? first : second).call("POST", "/assistance", {
          as,
          body: aRequest(),
        }),
      ),
    );
    const caseIds = new Set(answers.map(({ body }) => body.caseId));
    assert.equal(caseIds.size, 1);
    await db
      .deleteFrom("cases")
      .where("id", "in", [...caseIds])
      .execute();
  });

  test("share sign-in codes and their limits", async () => {
    const ask = async (server, email) =>
      (await server.call("POST", "/auth/code", { body: { email } })).status;
    await ask(first, "anne@example.com");
    const code = await eventually(
      () => /anne@example.com: (\d{6})/.exec(first.output.stdout)[1],
    );
    assert.equal(
      (
        await second.call("POST", "/auth/verify", {
          body: { email: "anne@example.com", code },
        })
      ).status,
      200,
    );

    const statuses = await Promise.all(
      Array.from({ length: 8 }, (_, n) =>
        ask(n % 2 ? first : second, "yann@example.com"),
      ),
    );
    assert.deepEqual(statuses.sort(), [200, 200, 200, 200, 200, 429, 429, 429]);
  });

  test("go on when another freezes in the middle of a push", async () => {
    const frozen = await db.startTransaction().execute();
    try {
      const push = createPush(db, { publish: async () => {} });
      await push.send({ installationId: "any" }, { type: "test" }, frozen);
      const { status } = await Promise.race([
        second.call("PATCH", "/operator/assistance/across", {
          as: operator,
          body: { status: "closed" },
        }),
        sleep(30_000, { status: "no answer" }, { ref: false }),
      ]);
      assert.equal(status, 200);
    } finally {
      await frozen
        .rollback()
        .execute()
        .catch(() => {});
    }
  });

  test("lose no answered request when one is killed and PostgreSQL then crashes, under load", async (t) => {
    const view = watchQueue(second, operator);
    const answered = ["across"];
    let sending = true;
    async function phone() {
      while (sending) {
        const body = aRequest();
        for (;;) {
          const server = Math.random() < 0.5 ? first : second;
          const { status } = await server
            .call("POST", "/assistance", { body })
            .catch(() => ({ status: 503 }));
          if (status < 300) break;
          assert.equal(status, 503);
          await sleep(20);
        }
        answered.push(body.id);
      }
    }
    const phones = Promise.all(Array.from({ length: 12 }, phone));
    t.after(() => ((sending = false), view.close()));
    const moreAnswers = (target = answered.length + 100) =>
      Promise.race([phones, eventually(() => answered.length >= target)]);
    const healthIs = (status) =>
      eventually(
        async () => (await second.call("GET", "/health")).status === status,
      );

    await moreAnswers();
    await first.stop("SIGKILL");
    await moreAnswers();
    await postgres.crash();
    await healthIs(503);
    assert.equal(
      (await second.call("POST", "/assistance", { body: aRequest() })).status,
      503,
    );
    assert.equal(await connectConsole(second.url, operator).ready, false);
    await postgres.start();
    await healthIs(200);
    await moreAnswers();
    sending = false;
    await phones;

    const stored = await db.selectFrom("cases").select("id").execute();
    assert.deepEqual(stored.map(({ id }) => id).sort(), answered.sort());
    await eventually(() => assert.deepEqual(view.ids, answered));
  });
});
