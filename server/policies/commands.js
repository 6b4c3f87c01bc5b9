import { open } from "node:fs/promises";
import { publisher } from "../push/bus.js";
import { createLive } from "../push/live.js";
import { createPush } from "../push/messages.js";
import { announceNewMatches } from "./decisions.js";
import { importRegister } from "./importing.js";

export default function policyCommands(program, context) {
  program
    .command("policies")
    .description("manage the register of policies")
    .command("import")
    .description(
      "replace the register with a CSV file (columns policyNumber, boatName, holderEmail)",
    )
    .argument("<file>", "the whole register")
    .option("--preview", "only tell what the file holds")
    .option("--shrink", "allow a file with under half as many policies")
    .action(async (file, options) => {
      const chunks = (await open(file)).createReadStream();
      await context.withDatabase(async ({ db, config }) => {
        const { count, replaced, firstEntries, ignoredColumns } =
          await importRegister({ db, config }, chunks, {
            ...options,
            actor: "command line",
            onProgress: (percent) => context.progress(`${percent}% stored`),
          });
        if (options.preview) {
          for (const entry of firstEntries)
            context.print(
              Object.values(entry)
                .map((value) => value ?? "—")
                .join(" | "),
            );
          for (const name of ignoredColumns)
            context.print(`Ignore the column ${JSON.stringify(name)}`);
          return context.print(
            `The file holds ${count} policies, and the register ${replaced}. Nothing was changed.`,
          );
        }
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
