import { build } from "./support/setup.js";

await build();
// In this process, so that a signal sent to npm reaches the server and stops it cleanly.
process.argv.splice(2, 0, "serve");
await import("../server/cli.js");
