import { bundledAdvice } from "#core/advice/index.js";
import { sendWithEtag } from "../web/etag.js";

export default async function adviceRoutes(app) {
  app.get(
    "/advice",
    {
      config: { access: "public" },
      schema: {
        summary: "The good reflexes, in French and English",
        tags: ["Advice"],
      },
    },
    (_request, reply) => sendWithEtag(reply, bundledAdvice),
  );
}
