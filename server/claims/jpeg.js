import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import sharp from "sharp";

const CHILD = fileURLToPath(new URL("jpegChild.js", import.meta.url));

/** The child's exit code when the decoder has refused a picture. */
export const REFUSED = 65;

/** An upright JPEG that fits in `width` by `height`. */
export const toJpeg = (bytes, width, height) =>
  sharp(bytes, { failOn: "error" })
    .autoOrient()
    .resize({ width, height, fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    // Optimised coding would hold the whole result in memory too.
    .jpeg({ quality: 82, optimiseCoding: false })
    .toBuffer();

/**
 * The same in a process of its own. The C allocator never gives back all that a large picture
 * took, and running out of memory must not end the server that takes calls for help.
 */
export async function toJpegInChild(bytes, width, height) {
  const running = promisify(execFile)(
    process.execPath,
    [CHILD, width, height],
    {
      encoding: "buffer",
      maxBuffer: Infinity,
      timeout: 60_000,
    },
  );
  // A child that ends early breaks the pipe, and its exit says why.
  running.child.stdin?.on("error", () => {}).end(bytes);
  try {
    return (await running).stdout;
  } catch (cause) {
    const message =
      cause.code === REFUSED
        ? String(cause.stderr)
        : "The decoder lacked memory or time";
    throw new Error(message, { cause });
  }
}
