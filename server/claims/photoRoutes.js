import { createHash } from "node:crypto";
import multipart from "@fastify/multipart";
import {
  PHOTO_LIMITS,
  photoIdSchema,
  photoIdsSchema,
} from "#core/claims/schemas.js";
import { httpError } from "../web/errors.js";
import { file } from "../web/replies.js";
import { preparePhoto } from "./image.js";
import { getClaim, reviseClaim } from "./queries.js";
import { claimReply, photoReply } from "./schemas.js";

const STALLED_AFTER_MS = 120_000;

const refusal = (status, code, message) =>
  httpError(status, message, { code, field: "photo" });

async function readUpload(request) {
  let bytes;
  // An upload may take as long as it needs, but not stand still.
  request.raw.socket.setTimeout?.(STALLED_AFTER_MS);
  try {
    const part = request.isMultipart() ? await request.file() : undefined;
    if (part?.fieldname === "photo") bytes = await part.toBuffer();
  } catch (error) {
    throw error.code === "FST_REQ_FILE_TOO_LARGE"
      ? refusal(413, "photo_too_large", "photo must be at most 10 MB")
      : refusal(400, "upload_cut_off", "photo was cut off: send it again");
  }
  if (bytes) return bytes;
  throw refusal(400, "invalid", "photo is required, as a multipart file");
}

const storePhoto = (app, claimId, id, files) =>
  app.db.transaction().execute(async (trx) => {
    await reviseClaim(trx, claimId).execute();
    const { photoIds } = await getClaim(trx, claimId);
    if (photoIds.includes(id)) return;
    if (photoIds.length >= PHOTO_LIMITS.count) {
      throw refusal(
        409,
        "too_many_photos",
        `A claim holds at most ${PHOTO_LIMITS.count} photos`,
      );
    }
    await trx
      .insertInto("claimPhotos")
      .values({ claimId, id, rank: photoIds.length, ...files })
      .execute();
    await app.live.send({ type: "claim.changed", id: claimId }, trx);
  });

const announcePhotos = (app, id, userId, { add = [], remove = [] }) =>
  app.db.transaction().execute(async (trx) => {
    await reviseClaim(trx, id).execute();
    const claim = await getClaim(trx, id, userId);
    const awaited = [...new Set([...claim.awaitedPhotoIds, ...add])]
      .filter((photoId) => !remove.includes(photoId))
      .slice(-PHOTO_LIMITS.count);
    await reviseClaim(trx, id, {
      awaitedPhotoIds: JSON.stringify(awaited),
    }).execute();
    await app.live.send({ type: "claim.changed", id }, trx);
    return getClaim(trx, id);
  });

const digest = (bytes) =>
  createHash("sha256").update(bytes).digest("hex").slice(0, 32);

export default async function photoRoutes(app) {
  await app.register(multipart, {
    limits: { fileSize: PHOTO_LIMITS.bytes, fieldSize: 1024, parts: 10 },
  });

  app.post(
    "/claims/:id/photos",
    {
      config: { access: "user" },
      schema: {
        summary: "Add a photo to my claim (multipart, field `photo`)",
        description: [
          "A repeat stores nothing new. It is recognised by `photoId`, or else by the file's content. A refusal has one of these codes:",
          "- 400 `upload_cut_off`: the upload stopped partway.",
          "- 409 `too_many_photos`: the claim has 10.",
          "- 413 `photo_too_large`: over 10 MB or 64 megapixels, or over 200 MB to decode.",
          "- 415 `not_an_image`: not a whole JPEG, PNG or WebP.",
          "- 503 `busy`: the server lacks memory, or 20 photos are waiting.",
        ].join("\n"),
        tags: ["Claims"],
        querystring: { type: "object", properties: { photoId: photoIdSchema } },
        response: { 200: photoReply },
      },
    },
    async (request) => {
      const claim = await getClaim(app.db, request.params.id, request.user.id);
      const bytes = await readUpload(request);
      const id = request.query.photoId ?? digest(bytes);
      if (!claim.photoIds.includes(id)) {
        await storePhoto(app, claim.id, id, await preparePhoto(bytes));
      }
      return {
        id,
        claimId: claim.id,
        remoteUrl: `/claims/${claim.id}/photos/${id}`,
        uploadState: "done",
      };
    },
  );

  app.post(
    "/claims/:id/awaited-photos",
    {
      config: { access: "user" },
      schema: {
        summary:
          "Tell operators which photos of my claim are still to come, or will not",
        tags: ["Claims"],
        body: {
          type: "object",
          properties: { add: photoIdsSchema, remove: photoIdsSchema },
        },
        response: { 200: claimReply },
      },
    },
    ({ params, user, body }) => announcePhotos(app, params.id, user.id, body),
  );

  app.get(
    "/claims/:id/photos/:photoId",
    {
      config: { access: "user", budget: "bulk" },
      schema: {
        summary: "A claim's photo, for its owner and for operators",
        tags: ["Claims"],
        querystring: {
          type: "object",
          properties: { size: { enum: ["image", "thumbnail"] } },
        },
        response: { 200: file("image/jpeg") },
      },
    },
    async ({ params, query, user }, reply) => {
      const { jpeg } = await app.db
        .selectFrom("claimPhotos")
        .innerJoin("claims", "claims.id", "claimPhotos.claimId")
        .select(`${query.size ?? "image"} as jpeg`)
        .where("claimId", "=", params.id)
        .where("claimPhotos.id", "=", params.photoId)
        .$if(!user.operator, (select) => select.where("userId", "=", user.id))
        .executeTakeFirstOrThrow(() => httpError(404, "No such photo"));
      reply.type("image/jpeg").header("cache-control", "private, no-store");
      return jpeg;
    },
  );
}
