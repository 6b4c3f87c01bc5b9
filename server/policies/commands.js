import { readFile } from "node:fs/promises";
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
      const { count, replaced } = await context.withDatabase(({ db }) =>
        importRegister(db, bytes, {
          actor: "command line",
          onProgress: (count) => context.progress(`${count} policies stored`),
        }),
      );
      context.print(`Imported ${count} policies in place of ${replaced}.`);
    });
}
