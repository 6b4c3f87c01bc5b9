import { Asset } from "expo-asset";

import { clamp } from "#core/chart/projection.js";

import { keepFile, keptFile } from "~/device/keptFiles.web";
import { callServer } from "~/network/client";

// Help cuts a download off, and only the piece under way is lost. So a piece is sized to take about a second.
const PIECE_BYTES = { first: 32_000, least: 8_000, most: 2_000_000 };
const PIECE_MS = 1000;
const MOST_GROWTH = 8;
const TIMEOUT_MS = 60_000;
const PARTIAL_CONTENT = 206;

/** Makes the function that fetches an asset's bytes. After a failure, it goes on from where it stopped. */
export function bundleReader(asset) {
  const url = new URL(Asset.fromModule(asset).uri, location.href).href;
  let bytes = null;
  let received = 0;
  let pieceBytes = PIECE_BYTES.first;

  return async function read(signal) {
    const kept = await keptFile(url);
    if (kept) return kept;
    while (!bytes || received < bytes.length) {
      const startedAt = Date.now();
      const { status, data, headers } = await callServer({
        url,
        signal,
        priority: "bulk",
        responseType: "arraybuffer",
        timeout: TIMEOUT_MS,
        headers: { Range: `bytes=${received}-${received + pieceBytes - 1}` },
      });
      // A proxy may answer with the whole file.
      if (status !== PARTIAL_CONTENT)
        return keepFile(url, new Uint8Array(data));
      bytes ??= new Uint8Array(Number(headers["content-range"].split("/")[1]));
      bytes.set(new Uint8Array(data), received);
      received += data.byteLength;
      const growth = Math.min(MOST_GROWTH, PIECE_MS / (Date.now() - startedAt));
      pieceBytes = clamp(
        Math.round(pieceBytes * growth),
        PIECE_BYTES.least,
        PIECE_BYTES.most,
      );
    }
    return keepFile(url, bytes);
  };
}
