import {
  flag,
  integer,
  listOf,
  orNull,
  record,
  text,
  time,
} from "../web/replies.js";
import { servePhones } from "./hub.js";
import {
  accountOf,
  addressOf,
  BATCH_SIZE,
  messagesAfter,
  PUSH_TOPIC,
} from "./messages.js";

const MESSAGE_DAYS = 30;
const DEVICE_DAYS = 365;

const pushMessage = {
  ...record({ id: integer, sentAt: time, type: text }),
  description: "Its other fields depend on `type`.",
  additionalProperties: true,
};

const daysBefore = (date, days) =>
  new Date(date - days * 86_400_000).toISOString();

export default async function pushRoutes(app) {
  const { db } = app;
  servePhones(app);

  app.housekeeping.add("pushes", async (now) => {
    await db
      .deleteFrom("pushMessages")
      .where("sentAt", "<", daysBefore(now, MESSAGE_DAYS))
      .execute();
    await db
      .deleteFrom("devices")
      .where("registeredAt", "<", daysBefore(now, DEVICE_DAYS))
      .execute();
  });

  app.post(
    "/devices",
    {
      config: { access: "installation", budget: "push" },
      schema: {
        tags: ["Push"],
        summary: "Register this phone for push",
        description:
          "With a valid token the phone also gets that user's messages. Without one it no longer does.",
        body: {
          type: "object",
          properties: { platform: { enum: ["ios", "android", "web"] } },
        },
        response: { 200: record({ signedIn: flag }) },
      },
    },
    async ({ installationId, sessionId, body }) => {
      const fields = {
        sessionId,
        platform: body.platform ?? null,
        registeredAt: new Date().toISOString(),
      };
      await db
        .insertInto("devices")
        .values({ id: installationId, ...fields })
        .onConflict((conflict) => conflict.column("id").doUpdateSet(fields))
        .execute();
      await app.bus.publish(PUSH_TOPIC, {
        address: addressOf({ installationId }),
      });
      return { signedIn: sessionId !== null };
    },
  );

  app.get(
    "/push/messages",
    {
      config: { access: "installation", budget: "push" },
      schema: {
        tags: ["Push"],
        summary: "This phone's messages, oldest first",
        querystring: {
          type: "object",
          properties: {
            cursor: {
              type: "integer",
              minimum: 0,
              maximum: Number.MAX_SAFE_INTEGER,
              default: 0,
              description: "The id of the last message received",
            },
          },
        },
        response: { 200: listOf(pushMessage, { next: orNull(integer) }) },
      },
    },
    async ({ installationId, query: { cursor } }) => {
      const account = await accountOf(db, installationId);
      const items = await messagesAfter(db, {
        installationId,
        account,
        cursor,
      });
      return {
        items,
        next: items.length === BATCH_SIZE ? items.at(-1).id : null,
      };
    },
  );
}
