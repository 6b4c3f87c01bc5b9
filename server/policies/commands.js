import { readFile } from "node:fs/promises";
import { publisher } from "../push/bus.js";
import { createLive } from "../push/live.js";
import { createPush } from "../push/messages.js";
import { announceNewMatches } from "./decisions.js";
import { importRegister } from "./register.js";

export default function policyCommands(program, context) {
  program
    .command("policies")
    .description("manage the register of policies")
    .command("import")
    .description(
      "replace the register with a CSV file (columns policyNumber, boatName, holderEmail)",
    )
    .argument("<file>", "the whole register")
    .action(async (file) => {
      const bytes = await readFile(file);
      await context.withDatabase(async ({ db }) => {
        const { count, replaced } = await importRegister(db, bytes, {
          actor: "command line",
          onProgress: (count) => context.progress(`${count} policies stored`),
        });
        context.print(`Imported ${count} policies in place of ${replaced}.`);
        const bus = publisher(db);
        const verified = await announceNewMatches({
          db,
          push: createPush(db, bus),
          live: createLive(bus),
        });
        context.print(`Waiting links now verified: ${verified}.`);
      });
    });
}
