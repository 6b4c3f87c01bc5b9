import { randomUUID } from "node:crypto";
import sharp from "sharp";

/** Signs in the demo policy's holder and links it. Returns the session, with its `policy`. */
export async function insuredSkipper({ signIn, call }) {
  const skipper = await signIn("skipper@example.com");
  const { body: policy } = await call("POST", "/policies/link", {
    as: skipper,
    body: { policyNumber: "DEMO-0001", boatName: "Morgane" },
  });
  return { ...skipper, policy };
}

/** A valid claim on a policy. */
export const aClaim = (policy, changes) => ({
  id: randomUUID(),
  policyId: policy.id,
  occurredAt: new Date(Date.now() - 3_600_000).toISOString(),
  type: "collision",
  lat: 48.35833,
  lon: -4.7875,
  description: "Hit on the port bow while berthing at the visitors' pontoon.",
  thirdParty: false,
  ...changes,
});

/** A plain picture as a sharp pipeline; another `shade` gives other bytes. */
export const aPicture = (width, height, shade = 0) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      background: { r: 20 * shade, g: 110, b: 160 },
    },
  });

/** A multipart request's `body` and `headers` for one file. */
export async function asUpload(bytes, field = "photo") {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
  const encoded = new Response(form);
  return {
    headers: { "content-type": encoded.headers.get("content-type") },
    body: Buffer.from(await encoded.arrayBuffer()),
  };
}
