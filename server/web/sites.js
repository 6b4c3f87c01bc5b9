import { readFile } from "node:fs/promises";
import { extname, join } from "node:path";
import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";
import { profileForBoaters } from "#core/insurer/profile.js";
import { httpError } from "./errors.js";
import { securePages } from "./headers.js";

const built = (path) =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));
const SITES = {
  app: built("mobile/dist/web"),
  console: built("console/dist"),
};

const ROUTE = {
  config: { access: "public", budget: "bulk" },
  schema: { hide: true },
};
// Metro and Vite put a hash of the content in the name of each file in these folders.
const FINGERPRINTED = /^(_expo\/static|assets)\//;

async function page(root, insurer) {
  const html = await readFile(join(root, "index.html"), "utf8").catch(() => {
    throw httpError(503, "These pages are not built. Run npm run build.");
  });
  const json = JSON.stringify(
    profileForBoaters(insurer, { inPage: true }),
  ).replaceAll("<", "\\u003c");
  const script = `<script type="application/json" id="insurer">${json}</script>`;
  return html.replace("</head>", () => `${script}</head>`);
}

/** Serves the web app and the console. A path that names no file is a screen, and gets the page. */
export default async function siteRoutes(app, { sites = SITES }) {
  await securePages(app);
  await app.register(fastifyStatic, {
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });

  app.get("/", ROUTE, (_request, reply) => reply.redirect("/app/"));
  for (const [name, root] of Object.entries(sites)) {
    app.get(`/${name}`, ROUTE, (_request, reply) =>
      reply.redirect(`/${name}/`),
    );
    app.get(`/${name}/*`, ROUTE, async ({ params: { "*": path } }, reply) => {
      reply.header(
        "cache-control",
        FINGERPRINTED.test(path) && extname(path)
          ? "public, max-age=31536000, immutable"
          : "no-cache",
      );
      if (extname(path) && path !== "index.html")
        return reply.sendFile(path, root);
      return reply
        .type("text/html; charset=utf-8")
        .send(await page(root, app.insurer));
    });
  }
}
