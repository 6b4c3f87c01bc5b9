import { isTile, MAX_TILE_ZOOM } from "#core/chart/tiles.js";
import { SHORE_ZOOM } from "#core/shore/cell.js";
import { httpError } from "../web/errors.js";
import { file } from "../web/replies.js";
import { createTileCache } from "./tileCache.js";

const WEEK_S = 7 * 24 * 3600;
const index = { type: "integer", minimum: 0 };

export default async function tilesRoutes(app) {
  const cache = createTileCache();
  app.addHook("onClose", cache.close);

  function serve(url, { summary, params, type, make }) {
    const schema = {
      summary,
      description:
        "It may be kept for a week. Beyond the edge of the world the answer is 404, and while 400 others wait to be drawn it is 503.",
      tags: ["Chart"],
      params: {
        type: "object",
        required: Object.keys(params),
        properties: params,
      },
      response: { 200: file(type) },
    };
    const config = { access: "public", budget: "bulk" };
    app.get(url, { config, schema }, async (request, reply) => {
      const { z = SHORE_ZOOM, x, y } = request.params;
      if (!isTile({ z, x, y })) {
        throw httpError(404, `At zoom ${z}, x and y end at ${2 ** z - 1}.`);
      }
      const bytes = await make({ z, x, y });
      if (!bytes) {
        throw httpError(503, "Too many tiles are waiting to be drawn.", {
          code: "busy",
          retryAfterSeconds: 10,
        });
      }
      return reply
        .type(type)
        .header("cache-control", `public, max-age=${WEEK_S}`)
        .send(bytes);
    });
  }

  serve("/tiles/:z/:x/:y.png", {
    summary: "A tile of the chart: Web Mercator, 512 pixels for 256 points",
    params: { z: { ...index, maximum: MAX_TILE_ZOOM }, x: index, y: index },
    type: "image/png",
    make: cache.tile,
  });
  serve("/shore/:x/:y", {
    summary: `The shoreline within a tile of zoom ${SHORE_ZOOM}, as the app's own geometry`,
    params: { x: index, y: index },
    type: "application/octet-stream",
    make: cache.shore,
  });
}
