import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { extname, join } from "node:path";
import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";
import { addCacheable } from "./cacheable.js";
import { httpError } from "./errors.js";
import { securePages } from "./headers.js";
import { iconPng } from "./sites/icon.js";
import { pageConfigReader } from "./sites/pageConfig.js";
import { appPage, consolePage, webManifest } from "./sites/pages.js";

const built = (path) =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));
const SITES = {
  app: built("mobile/dist/web"),
  console: built("console/dist"),
};
const PAGES = { app: appPage, console: consolePage };

const ROUTE = {
  config: { access: "public", budget: "pages" },
  schema: { hide: true },
};
// Metro and Vite put a hash of the content in the name of each file in these folders.
const FINGERPRINTED = /^(_expo\/static|assets)\//;

const isScreen = (path) => !extname(path) || path === "index.html";

const readBuilt = (root, name) =>
  readFile(join(root, name), "utf8").catch(() => {
    throw httpError(503, "These pages are not built. Run npm run build.");
  });

/** A site's files. A path that names no file is a screen, and gets the page. */
function addSite(app, name, root, readConfig) {
  async function sendPage(_request, reply) {
    const template = await readBuilt(root, "index.html");
    return reply
      .code(200)
      .header("cache-control", "no-cache")
      .type("text/html; charset=utf-8")
      .send(PAGES[name](template, await readConfig()));
  }

  for (const url of name === "app" ? ["/", "/app"] : [`/${name}`])
    app.get(url, ROUTE, (_request, reply) => reply.redirect(`/${name}/`));

  app.get(`/${name}/*`, ROUTE, (request, reply) => {
    const path = request.params["*"];
    if (isScreen(path)) return sendPage(request, reply);
    if (FINGERPRINTED.test(path))
      reply.header("cache-control", "public, max-age=31536000, immutable");
    return reply.sendFile(path, root);
  });
}

/** What makes the app installable and keeps it offline. All of it depends on the profile. */
function addInstallation(app, root, readConfig) {
  const { config } = app;
  // A browser asks for a page's icon again at each change of screen, unless it may keep it.
  app.get("/app/icon.png", ROUTE, async (_request, reply) =>
    reply
      .header("cache-control", "public, max-age=3600")
      .type("image/png")
      .send(await iconPng(config, 512)),
  );
  app.get("/app/manifest.json", ROUTE, async () => webManifest(config));
  // A browser renews its offline copy when this file changes, so it must change with the page.
  app.get("/app/service-worker.js", ROUTE, async (_request, reply) => {
    const revision = createHash("sha256")
      .update(appPage(await readBuilt(root, "index.html"), await readConfig()))
      .update(config.logo ?? "")
      .digest("hex");
    const script = await readBuilt(root, "service-worker.js");
    return reply
      .type("text/javascript")
      .header("service-worker-allowed", "/app")
      .send(script.replaceAll("PAGE_REVISION", revision));
  });
}

/** Serves the web app and the console. */
export default async function siteRoutes(app, { sites = SITES }) {
  await securePages(app);
  await app.register(fastifyStatic, {
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });
  const readConfig = pageConfigReader(app);
  await addCacheable(app, (scope) => {
    for (const [name, root] of Object.entries(sites))
      addSite(scope, name, root, readConfig);
    addInstallation(scope, sites.app, readConfig);
  });
}
