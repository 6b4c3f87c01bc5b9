import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { aRequest, secondsAgo } from "../assistance/testing.js";
import { aClaim, aPicture, asUpload } from "../claims/testing.js";

/** The databases that past releases wrote, each with the answers that it gave. */
export const SAMPLES = new URL("./samples/", import.meta.url);

const REGISTER =
  "policy;boat;email;valid until;towing cover\nDEMO-0001;Morgane;skipper@example.com;2099-12-31;To the nearest port\nDEMO-0002;Étoile;anne@example.com;;\n";

async function read(call, { path, headers }) {
  const { status, body, raw } = await call("GET", path, { headers });
  assert.equal(status, 200, path);
  return typeof body === "string"
    ? createHash("sha256").update(raw.rawPayload).digest("hex")
    : body;
}

/**
 * Uses every feature that stores something, over the API, and returns what a phone and a console
 * then read: `[{ path, headers, answer }]`.
 */
export async function useEverything({ call, codeFor, newInstallation }) {
  const caller = (as) => async (method, path, body, headers) => {
    const answer = await call(method, path, { as, body, headers });
    assert.ok(answer.status < 300, `${method} ${path}: ${answer.body.message}`);
    return answer.body;
  };
  async function signIn(email) {
    await caller()("POST", "/auth/code", { email });
    const { token } = await caller()("POST", "/auth/verify", {
      email,
      code: codeFor(email),
    });
    return { authorization: `Bearer ${token}` };
  }
  const onPhone = {
    ...(await signIn("skipper@example.com")),
    ...newInstallation().headers,
  };
  const atDesk = await signIn("operator@example.com");
  const [phone, desk] = [
    caller({ headers: onPhone }),
    caller({ headers: atDesk }),
  ];

  await phone("POST", "/devices", { platform: "android" });
  await desk("PUT", "/operator/register", Buffer.from(REGISTER), {
    "content-type": "text/csv",
  });
  const policy = await phone("POST", "/policies/link", {
    policyNumber: "DEMO-0001",
    boatName: "Morgane",
  });
  await phone("POST", "/policies/link", {
    policyNumber: "DEMO-0002",
    boatName: "Étoile",
  });

  await phone(
    "POST",
    "/assistance",
    aRequest({
      id: "request",
      note: "Moteur noyé ⚓",
      boat: { name: "Morgane" },
      fixAt: secondsAgo(60),
    }),
  );
  await phone("POST", "/assistance/request/positions", {
    lat: 48.361234,
    lon: -4.781234,
    fixAt: secondsAgo(0),
  });
  await desk("PATCH", "/operator/assistance/request", {
    status: "acknowledged",
    note: "Tow on its way",
  });
  await desk("POST", "/operator/assistance/request/messages", {
    id: "message",
    text: "Êtes-vous au mouillage ?",
  });
  await desk("POST", "/operator/assistance/request/dispatch", {
    provider: "Demo Towing",
    etaAt: secondsAgo(-1800),
  });
  await phone("POST", "/assistance/calls", {
    id: "call",
    lat: null,
    lon: null,
    createdAt: secondsAgo(0),
  });
  await desk("PATCH", "/operator/assistance/call", { status: "closed" });
  await desk("POST", "/operator/assistance/sms", {
    text: `ASSIST grounding 47.50000 -3.10000 ${secondsAgo(0).slice(0, 19)}Z POB 2 on the sand`,
  });

  const { id } = await phone("POST", "/claims", aClaim(policy));
  const upload = await asUpload(await aPicture(64, 48).jpeg().toBuffer());
  const { remoteUrl } = await phone(
    "POST",
    `/claims/${id}/photos`,
    upload.body,
    upload.headers,
  );
  await desk("PATCH", `/operator/claims/${id}`, { status: "in_review" });
  await desk("POST", "/operator/contacts/claims-service/move", {
    direction: "down",
  });
  await caller()("POST", "/auth/code", { email: "anne@example.com" });

  const reads = [
    ...[
      "/auth/me",
      "/assistance/request",
      "/push/messages",
      "/policies",
      "/claims",
      remoteUrl,
      "/contacts",
    ].map((path) => ({ path, headers: onPhone })),
    ...[
      "assistance?view=all",
      "assistance/request",
      `claims/${id}`,
      "policies",
      "register",
      "audit",
    ].map((path) => ({ path: `/operator/${path}`, headers: atDesk })),
  ];
  for (const entry of reads) entry.answer = await read(call, entry);
  return reads;
}

/** `actual` without the fields that `expected` lacks: a later release may answer with more. */
function within(actual, expected) {
  if (!actual || !expected || typeof expected !== "object") return actual;
  if (Array.isArray(actual))
    return actual.map((item, index) => within(item, expected[index]));
  return Object.fromEntries(
    Object.keys(expected).map((key) => [
      key,
      within(actual[key], expected[key]),
    ]),
  );
}

/** Asserts that a service gives, to the same tokens, the answers that `useEverything` recorded. */
export async function assertSameAnswers({ call }, reads) {
  for (const entry of reads)
    assert.deepEqual(
      within(await read(call, entry), entry.answer),
      entry.answer,
    );
}
