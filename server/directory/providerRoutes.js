import { KINDS, isLocal } from "#core/directory/contacts.js";
import { nearestFirst } from "#core/directory/nearest.js";
import { openingState } from "#core/directory/opening.js";
import { readContacts } from "./contacts.js";
import { providerList } from "./replies.js";

const ANY_KIND = `(${Object.keys(KINDS).join("|")})`;

const querystring = {
  type: "object",
  dependencies: { lat: ["lon"], lon: ["lat"] },
  properties: {
    lat: { type: "number", minimum: -90, maximum: 90 },
    lon: { type: "number", minimum: -180, maximum: 180 },
    kind: {
      type: "string",
      maxLength: 100,
      pattern: `^${ANY_KIND}(,${ANY_KIND})*$`,
      description: "One kind, or several parted by commas.",
    },
    limit: { type: "integer", minimum: 1, maximum: 50 },
  },
};

/** The local contacts that the desk can send to a boat, those kept for the desk included. */
export default async function providerRoutes(app) {
  app.get(
    "/operator/providers",
    {
      config: { access: "operator" },
      schema: {
        tags: ["Directory"],
        summary: "The local contacts nearest to a point",
        querystring,
        response: { 200: providerList },
      },
    },
    async ({ query: { lat, lon, kind, limit = 8 } }) => {
      const { timeZone, country } = app.insurer;
      const kinds = kind?.split(",");
      const { items } = await readContacts(app.db);
      const fitting = items.filter((contact) =>
        kinds ? kinds.includes(contact.kind) : isLocal(contact),
      );
      const point = lat === undefined ? null : { lat, lon };
      return {
        timeZone,
        country,
        items: nearestFirst(fitting, point, { count: limit }).map(
          ({ record, distanceM }) => ({
            ...record,
            distanceM,
            open:
              openingState(record.schedule, Date.now(), timeZone)?.open ?? null,
          }),
        ),
      };
    },
  );
}
