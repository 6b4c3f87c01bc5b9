import { isTile, MAX_TILE_ZOOM } from "#core/chart/tiles.js";
import { httpError } from "../web/errors.js";
import { createTileCache } from "./tileCache.js";

const WEEK_S = 7 * 24 * 3600;
const index = { type: "integer", minimum: 0 };

export default async function tilesRoutes(app) {
  const tiles = createTileCache();
  app.addHook("onClose", tiles.close);

  app.get(
    "/tiles/:z/:x/:y.png",
    {
      config: { access: "public", budget: "bulk" },
      schema: {
        summary: "A tile of the chart: Web Mercator, 512 pixels for 256 points",
        tags: ["Chart"],
        params: {
          type: "object",
          required: ["z", "x", "y"],
          properties: {
            z: { ...index, maximum: MAX_TILE_ZOOM },
            x: index,
            y: index,
          },
        },
      },
    },
    async ({ params: { z, x, y } }, reply) => {
      if (!isTile({ z, x, y })) {
        throw httpError(404, `At zoom ${z}, x and y end at ${2 ** z - 1}.`);
      }
      const png = await tiles.get({ z, x, y });
      if (!png) {
        throw httpError(503, "Too many tiles are waiting to be drawn.", {
          code: "busy",
          retryAfterSeconds: 10,
        });
      }
      return reply
        .type("image/png")
        .header("cache-control", `public, max-age=${WEEK_S}`)
        .send(png);
    },
  );
}
