import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

const COMPRESSIBLE = /\.(js|css|json|svg|ttf|wav|ico)$/;
// The levels above take ten times as long for a few per cent.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Writes a .br and a .gz beside each file that gains from it, for the server to send as they are. */
export async function precompress(folder) {
  const files = await readdir(folder, { recursive: true });
  await Promise.all(
    files
      .filter((file) => COMPRESSIBLE.test(file))
      .map(async (file) => {
        const path = join(folder, file);
        const bytes = await readFile(path);
        await writeFile(
          `${path}.br`,
          await promisify(brotliCompress)(bytes, BROTLI),
        );
        await writeFile(
          `${path}.gz`,
          await promisify(gzip)(bytes, { level: 9 }),
        );
      }),
  );
}
