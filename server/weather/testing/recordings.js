import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const FOLDER = fileURLToPath(
  new URL("../../../../shared/noaa/fixtures", import.meta.url),
);

/** Test options that skip a test when NOAA's recorded files, which are kept outside the project, are absent. */
export const needsRecordings = {
  skip: !existsSync(FOLDER) && `NOAA's recorded files are not in ${FOLDER}`,
};

/** The bytes of one recorded file. */
export const recording = (name) => readFileSync(join(FOLDER, name));
