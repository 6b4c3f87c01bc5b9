// Lists the icons that the app uses. The font's own table of 7,000 would slow every start.
import { writeFileSync } from "node:fs";

import { GLYPHS_FILE, glyphsInUse } from "./support/glyphs.js";

writeFileSync(GLYPHS_FILE, `${JSON.stringify(glyphsInUse(), null, 2)}\n`);
