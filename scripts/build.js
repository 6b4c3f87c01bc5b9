import { build } from "./support/setup.js";

const parts = process.argv.slice(2);
await build(parts.length ? parts : undefined);
