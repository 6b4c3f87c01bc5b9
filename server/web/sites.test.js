import assert from "node:assert/strict";
import { mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { gunzipSync, gzipSync } from "node:zlib";
import sharp from "sharp";
import { realProfile } from "#core/insurer/testing.js";
import { editContacts } from "../directory/contacts.js";
import { startTestApp } from "../testing/testApp.js";

const PAGE = new URL("../../mobile/public/index.html", import.meta.url);
const GREEN_LOGO = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1 1"><rect width="1" height="1" fill="#0f0"/></svg>`;

/** A server with a tiny built app, and a profile with these `fields`. */
async function startSite(t, fields, env) {
  const folder = await mkdtemp(join(tmpdir(), "site-"));
  t.after(() => rm(folder, { recursive: true }));
  await mkdir(join(folder, "web/assets"), { recursive: true });
  for (const [path, content] of Object.entries({
    "insurer.json": JSON.stringify({ ...realProfile(), ...fields }),
    "logo.svg": GREEN_LOGO,
    "web/index.html": await readFile(PAGE),
    "web/service-worker.js": "keep('PAGE_REVISION')",
    "web/assets/main-1a.js": "run()",
    "web/assets/main-1a.js.gz": gzipSync("run()"),
  }))
    await writeFile(join(folder, path), content);
  return startTestApp(t, {
    sites: { app: join(folder, "web") },
    env: { INSURER_FILE: join(folder, "insurer.json"), ...env },
  });
}

test("any screen's path gets the page, with the profile as text", async (t) => {
  const { app, call } = await startSite(t, {
    name: "</script> $& {{appName}}",
    appName: "<b>Mer & $&",
  });
  assert.equal((await call("GET", "/")).headers.location, "/app/");
  for (const path of ["/app/", "/app/help/request", "/app/index.html"]) {
    const { body, headers } = await call("GET", path);
    assert.match(
      headers["content-security-policy"],
      /script-src 'self' 'unsafe-eval';/,
    );
    assert.equal(headers["cache-control"], "no-cache");
    const [, json] = /id="insurer">(.*?)<\/script>/.exec(body);
    assert.deepEqual(JSON.parse(json), {
      ...app.insurer,
      contacts: app.insurer.contacts.filter(({ kind }) => !kind),
    });
    assert.match(body, /<title>&#60;b&#62;Mer &#38; \$&#38;</);
  }
});

test("built files come compressed and cached, and nothing outside them is served", async (t) => {
  const { call } = await startSite(t);
  const script = await call("GET", "/app/assets/main-1a.js", {
    headers: { "accept-encoding": "br, gzip" },
  });
  assert.equal(`${gunzipSync(script.raw.rawPayload)}`, "run()");
  assert.match(script.headers["cache-control"], /immutable/);
  for (const path of ["assets/gone.js", "..%2Finsurer.json", "a%00.js"]) {
    const { status, headers } = await call("GET", `/app/${path}`);
    assert.ok(status >= 400 && status < 500, `${path}: ${status}`);
    assert.equal(headers["cache-control"], "no-store");
  }
});

test("past the rate limit the page still gives the rescue numbers", async (t) => {
  const { call } = await startSite(t, {}, { RATE_LIMIT_PER_MINUTE: "1" });
  while ((await call("GET", "/app/assets/main-1a.js")).status === 200);
  assert.equal((await call("GET", "/")).headers.location, "/app/");
  const { body, headers } = await call("GET", "/app/distress");
  assert.match(headers["content-type"], /html/);
  assert.match(body, /VHF 16.*"tel:196".*"tel:112".*"tel:\+33199011234"/s);
});

test("the icon, the manifest and the offline copy follow the profile", async (t) => {
  const plain = await startSite(t, { colour: "#00695C", appName: "Mer" });
  const branded = await startSite(t, { logo: "logo.svg" });
  async function pixel({ call }, at) {
    const { raw } = await call("GET", "/app/icon.png");
    const dot = { left: at, top: at, width: 1, height: 1 };
    const bytes = await sharp(raw.rawPayload).extract(dot).raw().toBuffer();
    return bytes.toString("hex", 0, 3);
  }
  assert.equal(await pixel(plain, 0), "00695c");
  assert.equal(await pixel(branded, 256), "00ff00");

  const { body } = await plain.call("GET", "/app/manifest.json");
  assert.deepEqual([body.name, body.theme_color], ["Mer", "#00695C"]);
  const worker = async ({ call }) =>
    (await call("GET", "/app/service-worker.js")).body;
  assert.notEqual(await worker(plain), await worker(branded));
});

test("the page follows the operators' edits, and outlives the database", async (t) => {
  const { call, db } = await startSite(t);
  const read = async (path = "") => (await call("GET", `/app/${path}`)).body;
  const worker = await read("service-worker.js");
  assert.match(await read(), /"id":"surveys-repairs"/);

  await editContacts({ db, actor: "test" }, ([desk, ...others]) => [
    { ...desk, phone: "+33199017777" },
    ...others.map((contact) => ({
      ...contact,
      alternativeId: null,
      deskOnly: contact.id === "surveys-repairs",
    })),
  ]);
  assert.doesNotMatch(await read(), /surveys-repairs/);
  assert.notEqual(await read("service-worker.js"), worker);

  await db.schema.dropTable("directoryLists").execute();
  assert.match(await read(), /"tel:\+33199017777"/);
});
