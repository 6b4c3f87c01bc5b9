// Boats that ask the desk for help, each from a phone and an address of its own.
import { aRequest, secondsAgo } from "../../server/assistance/testing.js";

let boatsSoFar = 0;

/**
 * Opens a case on the stand-in `server`. The boat that it returns can `post` its case again with
 * changes, and `report` a position.
 */
export async function aBoat(server, changes, { as = [], address } = {}) {
  boatsSoFar += 1;
  const phone = server.newInstallation();
  const remoteAddress =
    address ?? `127.1.${boatsSoFar >> 8}.${boatsSoFar & 255}`;
  let seq = 0;
  let request = aRequest({ language: "fr" });

  async function call(path, body) {
    seq += 1;
    const answer = await server.call("POST", `/assistance${path}`, {
      as: [phone, as].flat(),
      remoteAddress,
      body: { ...body, seq, sentAt: secondsAgo(0) },
    });
    if (answer.status >= 300) throw new Error(answer.body.message);
    return answer.body;
  }
  function post(more) {
    request = { ...request, ...more };
    return call("", request);
  }
  const report = (fix) =>
    call(`/${request.id}/positions`, {
      lat: request.lat,
      lon: request.lon,
      fixAt: secondsAgo(0),
      accuracyM: 5,
      ...fix,
    });

  const { reference } = await post(changes);
  return { id: request.id, reference, phone, post, report };
}

const NAMES =
  `Morgane Albatros Sirocco Kerguelen Pen-Duig Goéland Alizé Korrigan Écume Cormoran
  Noroît Ondine Sterne Embrun Macareux Zéphyr Avel Fulmar Calypso Bigorneau
  Iroise Pétrel Gwalarn Sillage Tadorne Mistral Belouga Océane Courlis Suroît
  Hermine Nautile Gravelot Azur Bernache Ressac Puffin Maëlstrom Guillemot Étrave`.split(
    /\s+/,
  );
const TROUBLES = [
  ["breakdown", "anchored", "Engine overheats, anchor down"],
  ["towing", "drifting", "Rope round the propeller"],
  ["breakdown", "drifting", "Out of fuel"],
  ["grounding", "aground", "On the sand, no leak"],
  ["other", null, "Rudder is very stiff"],
];
// Open water between Penmarc'h and Le Croisic.
const WATERS = [
  [47.47, -3.18],
  [47.52, -3.02],
  [47.66, -3.46],
  [47.77, -4.0],
  [47.4, -3.05],
  [47.33, -2.7],
  [47.72, -3.72],
];

/** Forty waiting boats, by name. The 35th to have asked has a medical case, and the 39th is going ashore. */
export async function aBusySaturday(server) {
  const boats = {};
  for (const [n, name] of NAMES.entries()) {
    const [reason, situation, note] = TROUBLES[n % TROUBLES.length];
    const [lat, lon] = WATERS[n % WATERS.length];
    boats[name] = await aBoat(server, {
      reason,
      situation,
      note,
      ...(n === 34 && { reason: "medical", note: "Chest pain" }),
      ...(n === 38 && {
        reason: "breakdown",
        situation: "drifting",
        note: "Engine dead, and the wind is onshore",
      }),
      boat: { name, type: "sail", lengthM: 9.5, colour: "white" },
      personsOnBoard: 2 + (n % 4),
      callbackNumber: `+336399800${10 + n}`,
      lat: lat - n / 900,
      lon: lon - ((n * 7) % 11) / 130,
      createdAt: secondsAgo((NAMES.length - n) * 2),
    });
  }
  await boats.Guillemot.report({
    battery: 18,
    watch: {
      state: "goingAshore",
      hazard: "shore",
      minutes: 10,
      setDeg: 75,
      driftMs: 0.45,
    },
  });
  return boats;
}
