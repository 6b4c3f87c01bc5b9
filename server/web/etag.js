import { hash } from "node:crypto";
import { promisify } from "node:util";
import { gzip } from "node:zlib";

const WORTH_COMPRESSING_BYTES = 1024;
const compress = promisify(gzip);
const encoded = new WeakMap();

function encode(value) {
  if (!encoded.has(value)) {
    const json = Buffer.from(JSON.stringify(value));
    encoded.set(value, { json, tag: `"${hash("sha1", json, "base64url")}"` });
  }
  return encoded.get(value);
}

/**
 * Sends `value` as JSON with an ETag, or 304 to a client that has it.
 * The encoding is remembered for as long as the object lives, so never change one that was sent.
 */
export async function sendWithEtag(reply, value) {
  const { headers } = reply.request;
  const body = encode(value);
  reply.headers({
    etag: `W/${body.tag}`,
    "cache-control": "no-cache",
    vary: "accept-encoding",
  });
  if (headers["if-none-match"]?.includes(body.tag))
    return reply.code(304).send();

  reply.type("application/json; charset=utf-8");
  if (
    body.json.length < WORTH_COMPRESSING_BYTES ||
    !/\bgzip\b/.test(headers["accept-encoding"])
  )
    return reply.send(body.json);
  body.gzipped ??= compress(body.json);
  return reply.header("content-encoding", "gzip").send(await body.gzipped);
}
