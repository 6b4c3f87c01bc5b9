import assert from "node:assert/strict";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";

import { realProfile } from "#core/insurer/testing.js";
import bundled from "#core/rescue/centres.json" with { type: "json" };
import { auditTrail } from "../audit/trail.js";
import { freshEnvironment } from "../testing/environment.js";
import { eventually } from "../testing/eventually.js";
import { startTestApp } from "../testing/testApp.js";

const DESK = "/operator/contacts/assistance-desk";
const AGENCY = {
  group: "subscriptions",
  title: { fr: "Agence de Sète", en: " Sète agency " },
  purpose: { fr: "Sur place", en: "In person" },
  phone: "04.65.71.00.01",
};

async function start(t, options) {
  const server = await startTestApp(t, options);
  const as = await server.signInOperator();
  const edit = (method, url, body) => server.call(method, url, { as, body });
  const find = async (list, id) =>
    (await edit("GET", `/operator/${list}`)).body.items.find(
      (item) => item.id === id,
    );
  const published = async () => (await server.call("GET", "/contacts")).body;
  return { ...server, edit, find, published };
}

test("anyone reads the contacts, and gets 304 until they change", async (t) => {
  const { call, edit, find, db, liveEvents } = await start(t);
  const events = liveEvents();
  const first = await call("GET", "/contacts");
  const { id, group, label, phone, email, hours } = first.body.items[0];
  assert.deepEqual(
    { id, group, label, phone, email, hours },
    {
      id: "assistance-desk",
      group: "assistance",
      label: "Assistance desk",
      phone: "+33199001234",
      email: "assistance@example.com",
      hours: "24 hours a day, every day",
    },
  );
  const again = () =>
    call("GET", "/contacts", {
      headers: { "if-none-match": first.headers.etag },
    });
  const desk = await find("contacts", id);
  await edit("PUT", DESK, desk);
  assert.equal((await again()).status, 304, "saving no change is no change");

  t.mock.method(Date, "now", () => Date.parse(first.body.version) - 60_000);
  await edit("PUT", DESK, { ...desk, phone: "+33 (0)1 99 00 77 77" });
  t.mock.restoreAll();
  const { status, body } = await again();
  assert.equal(status, 200);
  assert.equal(body.items[0].phone, "+33199007777");
  assert.ok(
    body.version > first.body.version,
    "the version grows though the clock went back",
  );

  const [entry, ...others] = await auditTrail(db, "contact:assistance-desk");
  assert.deepEqual(others, []);
  assert.equal(entry.actor, "operator@example.com");
  assert.deepEqual(entry.detail.fields, [
    { field: "phone", from: "+33199001234", to: "+33199007777" },
  ]);
  await eventually(() =>
    events.some(({ type }) => type === "directory.changed"),
  );
});

test("contacts are added, moved and removed", async (t) => {
  const { edit, find, published } = await start(t);
  const ids = async () =>
    (await published()).items
      .filter(({ group }) => group === "subscriptions")
      .map(({ id }) => id);
  const move = (id, direction) =>
    edit("POST", `/operator/contacts/${id}/move`, { direction });

  const added = await edit("POST", "/operator/contacts", AGENCY);
  assert.equal(added.status, 201);
  assert.equal(added.body.phone, "+33465710001");
  assert.equal(added.body.title.en, "Sète agency");
  const again = await edit("POST", "/operator/contacts", AGENCY);
  assert.deepEqual(
    again.body,
    added.body,
    "a repeat after a lost answer adds nothing",
  );
  assert.equal(
    (
      await edit("POST", "/operator/contacts", {
        ...AGENCY,
        phone: "0465710002",
      })
    ).body.id,
    "sete-agency-2",
  );
  await move("sete-agency", "up");
  assert.deepEqual(await ids(), [
    "policy-service",
    "sete-agency",
    "certificates",
    "sete-agency-2",
  ]);
  assert.equal((await move("policy-service", "up")).status, 409);
  assert.equal(
    (await move("crew-repatriation", "up")).status,
    409,
    "the desk stays on top",
  );
  assert.equal((await move("nobody", "up")).status, 404);

  const { revision } = await find("contacts", "certificates");
  const removed = await edit(
    "DELETE",
    `/operator/contacts/certificates?revision=${revision}`,
  );
  assert.equal(removed.status, 204);
  assert.deepEqual(await ids(), [
    "policy-service",
    "sete-agency",
    "sete-agency-2",
  ]);
  assert.equal((await find("contacts", "policy-service")).alternativeId, null);

  for (let presses = 0; presses < 2; presses += 1) {
    const restored = await edit(
      "POST",
      "/operator/contacts/certificates/restore",
    );
    assert.equal(restored.status, 204);
    assert.deepEqual(await ids(), [
      "policy-service",
      "sete-agency",
      "certificates",
      "sete-agency-2",
    ]);
  }
  assert.equal(
    (await find("contacts", "policy-service")).alternativeId,
    "certificates",
  );
  assert.equal(
    (await edit("POST", "/operator/contacts/nobody/restore")).status,
    404,
  );
});

test("the claims service is chosen, never replaced by another line, and comes back", async (t) => {
  const { edit, find, published } = await start(t);
  const chosen = async () =>
    (await published()).items
      .filter(({ claimsService }) => claimsService)
      .map(({ id }) => id);
  const {
    revision,
    id,
    claimsService: _chosen,
    ...fields
  } = await find("contacts", "claims-service");
  await edit("DELETE", `/operator/contacts/${id}?revision=${revision}`);
  assert.deepEqual(await chosen(), []);
  await edit("POST", "/operator/contacts", fields);
  assert.deepEqual(await chosen(), ["boat-claims-service"]);
  const theft = await find("contacts", "theft-line");
  await edit("PUT", "/operator/contacts/theft-line", {
    ...theft,
    claimsService: true,
  });
  assert.deepEqual(await chosen(), ["theft-line"]);
});

test("a contact kept for the desk is offered for dispatch, and to no boater", async (t) => {
  const { edit, find, published } = await start(t);
  const isPublished = async () =>
    /night-tug|Night Tug/.test(JSON.stringify(await published()));
  assert.equal(await isPublished(), false);
  const { deskOnly: _left, ...tug } = await find("contacts", "demo-night-tug");
  await edit("PUT", "/operator/contacts/demo-night-tug", {
    ...tug,
    port: "Groix",
  });
  assert.equal(
    await isPublished(),
    false,
    "leaving the field out does not publish it",
  );
  const theft = await find("contacts", "theft-line");
  const offered = await edit("PUT", "/operator/contacts/theft-line", {
    ...theft,
    alternativeId: tug.id,
  });
  assert.match(offered.body.message, /kept for the desk/);

  t.mock.method(Date, "now", () => Date.parse("2027-01-06T12:00:00Z"));
  const { body } = await edit(
    "GET",
    "/operator/providers?lat=47.7&lon=-3.4&kind=towing,yard&limit=3",
  );
  assert.deepEqual(
    body.items.map(({ id, open, distanceM }) => [
      id,
      open,
      Math.round(distanceM / 1000),
    ]),
    [
      ["demo-night-tug", false, 4],
      ["demo-yard", true, 31],
      ["demo-towing-quiberon", true, 33],
    ],
  );
  assert.equal((await edit("GET", "/operator/providers?lat=47.7")).status, 400);
});

test("the desk cannot be saved as closed, nor distant hours without their zone", async (t) => {
  const { edit, find } = await start(t);
  const desk = await find("contacts", "assistance-desk");
  const schedule = {
    ...desk.schedule,
    week: { ...desk.schedule.week, sun: [] },
  };
  assert.match(
    (await edit("PUT", DESK, { ...desk, schedule })).body.message,
    /24 hours a day/,
  );

  const yard = {
    kind: "yard",
    title: { fr: "Chantier fictif", en: "Made-up yard" },
    phone: "0465710003",
    lat: 14.47,
    lon: -60.87,
    schedule,
  };
  assert.equal(
    (await edit("POST", "/operator/contacts", yard)).body.field,
    "schedule.timeZone",
  );
  const zoned = {
    ...yard,
    schedule: { ...schedule, timeZone: "America/Martinique" },
  };
  assert.equal((await edit("POST", "/operator/contacts", zoned)).status, 201);
  // Monday has begun in Paris, but not in Martinique.
  t.mock.method(Date, "now", () => Date.parse("2027-01-04T01:00:00Z"));
  const { body } = await edit(
    "GET",
    "/operator/providers?lat=14&lon=-61&limit=1",
  );
  assert.equal(body.items[0].open, false);
});

test("of two editors of one contact only one wins; editors of different ones both do", async (t) => {
  const { edit, find } = await start(t);
  const desk = await find("contacts", "assistance-desk");
  const theft = await find("contacts", "theft-line");
  const [one, two, other] = await Promise.all([
    edit("PUT", DESK, { ...desk, phone: "+33199000001" }),
    edit("PUT", DESK, { ...desk, phone: "+33199000002" }),
    edit("PUT", "/operator/contacts/theft-line", {
      ...theft,
      phone: "+33199000003",
    }),
  ]);
  const [winner, loser] = one.status === 200 ? [one, two] : [two, one];
  assert.deepEqual(
    [winner.status, loser.status, other.status],
    [200, 409, 200],
  );
  assert.deepEqual(loser.body.current, winner.body);
  assert.deepEqual(await find("contacts", desk.id), winner.body);
  assert.equal((await find("contacts", theft.id)).phone, "+33199000003");
  const stale = await edit(
    "DELETE",
    `/operator/contacts/theft-line?revision=${theft.revision}`,
  );
  assert.equal(stale.status, 409);
});

test("bad input names its field and changes nothing, and the desk keeps a number", async (t) => {
  const { edit, find, published } = await start(t);
  const before = await published();
  const desk = await find("contacts", "assistance-desk");
  for (const [change, field] of [
    [{ phone: null }, "phone"],
    [{ phone: " " }, "phone"],
    [{ phone: "3919" }, "phone"],
    [{ secondPhone: "01 99 00 12" }, "secondPhone"],
    [{ group: "claims" }, "group"],
    [{ email: "desk" }, "email"],
    [{ title: { fr: " ", en: "Desk" } }, "title.fr"],
    [{ alternativeId: "nobody" }, "alternativeId"],
    [{ revision: undefined }, "revision"],
  ]) {
    const { status, body } = await edit("PUT", DESK, { ...desk, ...change });
    assert.deepEqual([status, body.field], [400, field]);
  }
  const removal = await edit("DELETE", `${DESK}?revision=${desk.revision}`);
  assert.match(removal.body.message, /desk .* cannot be left out/);
  const twin = await edit("POST", "/operator/contacts", {
    ...AGENCY,
    id: desk.id,
  });
  assert.equal(twin.status, 400);
  assert.deepEqual(await published(), before);
});

test("an insurer's server refuses a fiction number, and a restart keeps its edits", async (t) => {
  const { env, remove } = await freshEnvironment();
  env.INSURER_FILE = join(env.DATA_DIR, "insurer.json");
  await writeFile(env.INSURER_FILE, JSON.stringify(realProfile()));
  const first = await start(t, { env });
  const desk = await first.find("contacts", "assistance-desk");
  const fiction = await first.edit("PUT", DESK, {
    ...desk,
    phone: "+33199001234",
  });
  assert.match(fiction.body.message, /fiction/);
  await first.edit("PUT", DESK, { ...desk, phone: "+33199017777" });
  const edited = await first.published();
  await first.close();

  const second = await start(t, { env });
  t.after(remove);
  assert.equal(edited.items[0].phone, "+33199017777");
  assert.deepEqual(await second.published(), edited);
});

test("a new SMS number in the profile is published, under a new ETag", async (t) => {
  const { env, remove } = await freshEnvironment();
  env.INSURER_FILE = join(env.DATA_DIR, "insurer.json");
  async function serve(smsNumber, headers) {
    const profile = { ...realProfile(), smsNumber };
    await writeFile(env.INSURER_FILE, JSON.stringify(profile));
    const { call, close } = await startTestApp(t, { env });
    const answer = await call("GET", "/contacts", { headers });
    await close();
    return answer;
  }
  t.after(remove);
  const first = await serve("+33199011200");
  const { status, body } = await serve("01 99 01 13 00", {
    "if-none-match": first.headers.etag,
  });
  assert.deepEqual([status, body.smsNumber], [200, "+33199011300"]);
});

test("a rescue centre is corrected, and put back", async (t) => {
  const { call, edit, find, db } = await start(t);
  const list = async () => (await call("GET", "/rescue-centres")).body;
  assert.deepEqual(await list(), bundled);
  const correct = (centre, change) => {
    const { name, phone, lat, lon, coverageNote, coverageNoteFr, revision } =
      centre;
    const body = {
      name,
      phone,
      lat,
      lon,
      coverageNote,
      coverageNoteFr,
      revision,
      ...change,
    };
    return edit("PUT", `/operator/rescue-centres/${centre.id}`, body);
  };

  const corsen = await find("rescue-centres", "fr-corsen");
  for (const change of [
    { phone: "196" },
    { phone: "+33199001234" },
    { lat: 91 },
    { name: " " },
  ]) {
    assert.equal(
      (await correct(corsen, change)).body.field,
      Object.keys(change)[0],
    );
  }
  assert.equal(
    (await correct(corsen, { phone: "01 99 01 00 00" })).status,
    200,
  );
  const { version, items } = await list();
  assert.ok(version >= bundled.version);
  assert.equal(items.find(({ id }) => id === corsen.id).phone, "+33199010000");
  assert.equal((await correct(corsen, { name: "Late" })).status, 409);

  const corrected = await find("rescue-centres", corsen.id);
  await correct(corrected, { phone: corrected.original.phone });
  assert.deepEqual((await list()).items, bundled.items);
  assert.equal((await find("rescue-centres", corsen.id)).original, null);
  assert.equal((await auditTrail(db, "centre:fr-corsen")).length, 2);
});

test("only operators reach the editing routes", async (t) => {
  const { call, signIn } = await startTestApp(t);
  const boater = await signIn();
  for (const [method, path] of [
    ["GET", "contacts"],
    ["POST", "contacts"],
    ["PUT", "contacts/theft-line"],
    ["DELETE", "contacts/theft-line"],
    ["POST", "contacts/theft-line/move"],
    ["POST", "contacts/theft-line/restore"],
    ["GET", "providers"],
    ["GET", "contacts.csv"],
    ["POST", "contacts/import/preview"],
    ["POST", "contacts/import"],
    ["GET", "rescue-centres"],
    ["PUT", "rescue-centres/fr-corsen"],
  ]) {
    assert.equal((await call(method, `/operator/${path}`)).status, 401, path);
    assert.equal(
      (await call(method, `/operator/${path}`, { as: boater })).status,
      403,
      path,
    );
  }
});

test("a removal can be undone after its name was taken and its alternative kept for the desk", async (t) => {
  const { edit, find } = await start(t);
  const { body: first } = await edit("POST", "/operator/contacts", {
    ...AGENCY,
    alternativeId: "demo-mechanic",
  });
  const path = `/operator/contacts/${first.id}`;
  await edit("DELETE", `${path}?revision=${first.revision}`);
  await edit("POST", "/operator/contacts", { ...AGENCY, phone: "0465710002" });
  await edit("PUT", "/operator/contacts/demo-mechanic", {
    ...(await find("contacts", "demo-mechanic")),
    deskOnly: true,
  });

  assert.equal((await edit("POST", `${path}/restore`)).status, 204);
  const { phone, alternativeId } = await find("contacts", first.id);
  assert.deepEqual([phone, alternativeId], [first.phone, null]);
});

test("a number that phones would refuse is not stored", async (t) => {
  const { edit } = await start(t);
  const { status, body } = await edit("POST", "/operator/contacts", {
    ...AGENCY,
    phone: "+49 421 536870 536871",
  });
  assert.deepEqual([status, body.field], [400, "phone"]);
});
