import assert from "node:assert/strict";
import { once } from "node:events";
import { request } from "node:http";
import { after, test } from "node:test";
import sharp from "sharp";
import { eventually } from "../testing/eventually.js";
import { startTestApp } from "../testing/testApp.js";
import { aClaim, aPicture, asUpload, insuredSkipper } from "./testing.js";

const service = await startTestApp();
after(service.close);
const { app, call } = service;
const skipper = await insuredSkipper(service);
const jpeg = await aPicture(800, 600).jpeg().toBuffer();

async function newClaim() {
  const body = aClaim(skipper.policy);
  await call("POST", "/claims", { as: skipper, body });
  const path = `/claims/${body.id}`;
  return {
    path,
    upload: async (bytes, { query = "", as = skipper, field } = {}) =>
      call("POST", `${path}/photos${query}`, {
        as,
        ...(await asUpload(bytes, field)),
      }),
    photoIds: async () =>
      (await call("GET", path, { as: skipper })).body.photoIds,
  };
}

test("a photo is served to its owner and to operators, and to nobody else", async () => {
  const claim = await newClaim();
  const { remoteUrl } = (await claim.upload(jpeg)).body;
  const stranger = await service.signIn("stranger@example.com");

  for (const as of [skipper, await service.signInOperator()]) {
    const { raw, headers } = await call("GET", remoteUrl, { as });
    assert.deepEqual(raw.rawPayload, jpeg);
    assert.equal(headers["content-type"], "image/jpeg");
  }
  assert.equal((await call("GET", remoteUrl)).status, 401);
  assert.equal((await call("GET", remoteUrl, { as: stranger })).status, 404);
  assert.equal((await claim.upload(jpeg, { as: stranger })).status, 404);
});

test("a repeat stores nothing new, by id or by content", async () => {
  const claim = await newClaim();
  const query = "?photoId=one";
  await Promise.all([1, 2].map(() => claim.upload(jpeg, { query })));
  assert.deepEqual(await claim.photoIds(), ["one"]);
  await claim.upload(jpeg);
  await claim.upload(jpeg);
  assert.equal((await claim.photoIds()).length, 2);
});

test("the 11th photo is refused, even when they all come at once", async () => {
  const claim = await newClaim();
  const send = (id) => claim.upload(jpeg, { query: `?photoId=${id}` });
  const answers = await Promise.all([...Array(11).keys()].map(send));
  const refused = answers.filter(({ status }) => status !== 200);
  assert.deepEqual(
    refused.map(({ status, body }) => [status, body.code]),
    [[409, "too_many_photos"]],
  );
  const kept = await claim.photoIds();
  assert.equal(kept.length, 10);
  assert.equal((await send(kept[0])).status, 200);
});

test("a large or sideways picture is stored upright, as JPEG, 1600 px wide", async () => {
  const claim = await newClaim();
  const sideways = aPicture(2400, 1800).withMetadata({ orientation: 6 });
  const { remoteUrl } = (await claim.upload(await sideways.webp().toBuffer()))
    .body;
  const shape = async (url) => {
    const { raw } = await call("GET", url, { as: skipper });
    const { format, width, height } = await sharp(raw.rawPayload).metadata();
    return [format, width, height];
  };
  assert.deepEqual(await shape(remoteUrl), ["jpeg", 1600, 2133]);
  assert.deepEqual(await shape(`${remoteUrl}?size=thumbnail`), [
    "jpeg",
    300,
    400,
  ]);
});

test("what is not a whole image of at most 10 MB gets a clear error", async () => {
  const claim = await newClaim();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const [bytes, status, code] of [
    [Buffer.from("%PDF-1.7 a repair quote"), 415, "not_an_image"],
    [Buffer.from(svg), 415, "not_an_image"],
    [Buffer.alloc(0), 415, "not_an_image"],
    [jpeg.subarray(0, jpeg.length / 2), 415, "not_an_image"],
    [Buffer.concat([jpeg], 10 * 1024 * 1024 + 1), 413, "photo_too_large"],
  ]) {
    const answer = await claim.upload(bytes);
    assert.deepEqual([answer.status, answer.body.code], [status, code]);
  }
  assert.equal((await claim.upload(jpeg, { field: "file" })).status, 400);
  assert.deepEqual(await claim.photoIds(), []);
});

test("an upload cut off halfway stores nothing, and can be sent again", async () => {
  const claim = await newClaim();
  const { headers, body } = await asUpload(jpeg);
  const half = body.subarray(0, body.length / 2);
  const path = `${claim.path}/photos?photoId=cut`;

  const short = await call("POST", path, { as: skipper, headers, body: half });
  assert.deepEqual([short.status, short.body.code], [400, "upload_cut_off"]);

  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  const line = request(url + path, {
    method: "POST",
    headers: { ...skipper.headers, ...headers, "content-length": body.length },
  }).on("error", () => {});
  line.write(half);
  const [incoming] = await once(app.server, "request");
  line.destroy();
  await eventually(() => incoming.socket?.destroyed ?? true);
  assert.deepEqual(await claim.photoIds(), []);

  await call("POST", path, { as: skipper, headers, body });
  assert.deepEqual(await claim.photoIds(), ["cut"]);
});

test("photos that a phone has announced are awaited until they come or are withdrawn", async () => {
  const body = aClaim(skipper.policy, { awaitedPhotoIds: ["a", "b"] });
  await call("POST", "/claims", { as: skipper, body });
  const announce = (change, as = skipper) =>
    call("POST", `/claims/${body.id}/awaited-photos`, { as, body: change });
  await call("POST", `/claims/${body.id}/photos?photoId=a`, {
    as: skipper,
    ...(await asUpload(jpeg)),
  });

  assert.deepEqual((await announce({ add: ["c"] })).body.awaitedPhotoIds, [
    "b",
    "c",
  ]);
  assert.deepEqual((await announce({ remove: ["b"] })).body.awaitedPhotoIds, [
    "c",
  ]);
  const stranger = await service.signIn("stranger@example.com");
  assert.equal((await announce({ add: ["d"] }, stranger)).status, 404);
});

test("photos are decoded one at a time, and a good one is never called no image", async (t) => {
  const claim = await newClaim();
  const { toBuffer } = sharp.prototype;
  let [decoding, most] = [0, 0];
  const spy = t.mock.method(sharp.prototype, "toBuffer", function () {
    most = Math.max(most, ++decoding);
    return toBuffer.call(this).finally(() => decoding--);
  });
  await Promise.all(
    [..."abcdef"].map((id) => claim.upload(jpeg, { query: `?photoId=${id}` })),
  );
  assert.deepEqual([most, (await claim.photoIds()).length], [1, 6]);

  spy.mock.mockImplementation(async () => {
    throw new Error("VipsJpeg: Insufficient memory (case 4)");
  });
  assert.equal((await claim.upload(jpeg)).status, 503);
});

test("a photo that would take too much memory is refused from its header", async () => {
  const claim = await newClaim();
  for (const [side, frameMark, options] of [
    [9000, "ffc0", {}],
    [8000, "ffc2", { progressive: true, chromaSubsampling: "4:4:4" }],
  ]) {
    const huge = await aPicture(16, 16).jpeg(options).toBuffer();
    const frame = huge.indexOf(frameMark, 0, "hex");
    for (const offset of [5, 7]) huge.writeUInt16BE(side, frame + offset);
    assert.equal((await claim.upload(huge)).body.code, "photo_too_large");
  }
});

test("a picture that must be held whole is decoded outside the server's process", async (t) => {
  const claim = await newClaim();
  const heavy = await aPicture(3000, 2000)
    .jpeg({ progressive: true })
    .toBuffer();
  const resize = t.mock.method(sharp.prototype, "resize");
  assert.equal((await claim.upload(heavy)).status, 200);
  const widths = resize.mock.calls.map((call) => call.arguments[0].width);
  assert.deepEqual(widths, [400], "only the thumbnail is made here");
  assert.equal(
    (await claim.upload(heavy.subarray(0, 5000))).body.code,
    "not_an_image",
  );
});
