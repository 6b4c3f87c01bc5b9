import { readFile, rename, stat, writeFile } from "node:fs/promises";

import { Option } from "commander";

import { guardAgainstMixing } from "../db/demoGuard.js";
import { readCorrections } from "./centres.js";
import { readContacts, seedContacts } from "./contacts.js";
import {
  MAX_FILE_BYTES,
  applyImport,
  exportContacts,
  planImport,
} from "./spreadsheet.js";

const quoted = (text) => JSON.stringify(text);

const planLines = ({ added, changed, removed, reordered, undoes }) => [
  ...added.map(({ id, title }) => `Add ${id}: ${quoted(title.en)}`),
  ...changed.flatMap(({ id, cells }) =>
    cells.map(
      ({ column, from, to }) =>
        `Change ${id}, ${column}: ${quoted(from)} -> ${quoted(to)}`,
    ),
  ),
  ...removed.map(({ id, title }) => `Remove ${id}: ${quoted(title.en)}`),
  ...(reordered ? ["Reorder the contacts"] : []),
  ...undoes.map(
    ({ id, actor, at }) =>
      `This undoes a later edit of ${id}, by ${actor} at ${at}. It needs --overwrite.`,
  ),
];

// Through a second file, so that a full disk cannot leave half a profile.
async function replaceFile(file, text) {
  await writeFile(`${file}.new`, text);
  await rename(`${file}.new`, file);
}

export default function directoryCommands(program, { withDatabase, print }) {
  const withDirectory = (use) =>
    withDatabase(async (context) => {
      await guardAgainstMixing(context.db, context.config.demo);
      await seedContacts(context.db, context.insurer);
      return use({ ...context, actor: "command line" });
    });
  const contacts = program
    .command("contacts")
    .description("export and import the insurer's directory");

  contacts
    .command("export")
    .description("write the directory as CSV")
    .argument("[file]", "where to write it; standard output if left out")
    .addOption(
      new Option("--separator <mark>", "between cells")
        .choices([";", ","])
        .default(";"),
    )
    .action(async (file, { separator }) => {
      const csv = await withDirectory((context) =>
        exportContacts(context, separator),
      );
      if (file) await writeFile(file, csv);
      print(file ? `Wrote ${file}.` : csv.replace(/\n$/, ""));
    });

  contacts
    .command("import")
    .description("show what replacing the directory by a CSV file would change")
    .argument(
      "<file>",
      "the whole directory: contacts that it lacks are removed",
    )
    .option("--apply", "make the changes, all or none")
    .option("--overwrite", "also undo edits made since the file was exported")
    .action(async (file, { apply, overwrite }) => {
      if ((await stat(file)).size > MAX_FILE_BYTES) {
        throw new Error(`${file} is over ${MAX_FILE_BYTES / 2 ** 20} MB.`);
      }
      await withDirectory(async (editor) => {
        const plan = await planImport(editor, await readFile(file));
        for (const name of plan.ignoredColumns)
          print(`Ignore the unknown column ${quoted(name)}`);
        const lines = planLines(plan);
        if (lines.length === 0)
          return print("The directory already matches this file.");
        print(lines.join("\n"));
        if (apply) await applyImport(editor, plan, { overwrite });
        print(apply ? "Done." : "Nothing was changed. Add --apply to do this.");
      });
    });

  contacts
    .command("write-profile")
    .description(
      "write the directory and the rescue centres' corrections into the insurer's profile, for the next app build",
    )
    .argument("[file]", "where to write the profile; INSURER_FILE if left out")
    .action((given) =>
      withDatabase(async ({ db, config, insurer }) => {
        await guardAgainstMixing(db, config.demo);
        const file = given ?? config.insurerFile;
        if (!file) throw new Error("Name a file, or set INSURER_FILE.");
        const { version, items } = await readContacts(db);
        const profile = {
          ...insurer,
          contactsVersion: version,
          contacts: items,
          centreCorrections: await readCorrections(db),
        };
        await replaceFile(file, `${JSON.stringify(profile, null, 2)}\n`);
        print(`Wrote ${items.length} contacts to ${file}.`);
      }),
    );
}
