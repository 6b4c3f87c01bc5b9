// Installs the package outside the checkout, from npm pack's tarball and from a local git URL,
// and checks that each serves the API, the app and the console. The git URL takes the last commit.
//   node scripts/check-package.js [tarball|git]
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { aRequest } from "../server/assistance/testing.js";
import { freshEnvironment } from "../server/testing/environment.js";
import { httpCaller } from "../server/testing/http.js";
import { spawnServer } from "../server/testing/processes.js";

const CHECKOUT = new URL("..", import.meta.url);
const npm = (cwd, ...args) =>
  execFileSync("npm", args, { cwd, stdio: "inherit" });

const SOURCES = {
  async tarball(folder) {
    npm(
      fileURLToPath(CHECKOUT),
      "pack",
      "--silent",
      "--pack-destination",
      folder,
    );
    return join(folder, (await readdir(folder))[0]);
  },
  git: () => `git+${CHECKOUT.href.replace(/\/$/, "")}`,
};

async function checkService(call) {
  async function get(path) {
    const { status, body } = await call("GET", path);
    assert.equal(status, 200, `GET ${path} answers ${status}`);
    return body;
  }
  for (const page of ["/app/", "/app/distress", "/console/"]) {
    const files = [
      ...`${await get(page)}`.matchAll(/(?:src|href)="(\/[^"]+)"/g),
    ];
    assert.ok(files.length > 0, `${page} loads no script`);
    for (const [, file] of files) await get(file);
  }
  for (const path of [
    "/health",
    "/docs",
    "/contacts",
    "/rescue-centres",
    "/advice",
    "/tiles/12/1993/1417.png",
  ])
    await get(path);
  assert.equal(
    (await call("POST", "/assistance", { body: aRequest() })).body.status,
    "sent",
  );
}

async function check(source) {
  const folder = await mkdtemp(join(tmpdir(), "marine-assistance-install-"));
  const { env, remove } = await freshEnvironment(null);
  try {
    const spec = await SOURCES[source](folder);
    await writeFile(join(folder, "package.json"), "{}");
    npm(folder, "install", "--no-audit", "--no-fund", spec);
    for (const name of ["expo", "@expo", "react-native", "vite"])
      assert.ok(
        !existsSync(join(folder, "node_modules", name)),
        `the service installs ${name}`,
      );

    const server = await spawnServer(env, [
      join(folder, "node_modules/.bin/marine-assistance"),
      "serve",
    ]);
    await checkService(httpCaller(server.url)).finally(() => server.stop());
    console.log(
      `Installed from ${source}, it serves the API, the app and the console.`,
    );
  } finally {
    await Promise.all([remove(), rm(folder, { recursive: true, force: true })]);
  }
}

for (const source of process.argv[2] ? [process.argv[2]] : Object.keys(SOURCES))
  await check(source);
