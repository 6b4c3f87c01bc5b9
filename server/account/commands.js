import { isEmail, normaliseEmail } from "#core/auth/schemas.js";
import { eraseContactDetails } from "../assistance/erasure.js";
import { recordAudit } from "../audit/trail.js";

async function personNamed(db, text) {
  if (!isEmail(text)) {
    if (/^[\d\s+().-]{6,}$/.test(text)) return { phoneNumber: text };
    throw new Error(
      `"${text}" is neither an email address nor a phone number.`,
    );
  }
  const { id } = await db
    .selectFrom("users")
    .select("id")
    .where("email", "=", normaliseEmail(text))
    .executeTakeFirstOrThrow(
      () =>
        new Error(
          `No account has the address ${text}. Try the person's phone number.`,
        ),
    );
  return { userId: id };
}

export default function accountCommands(program, { withDatabase, print }) {
  program
    .command("erase-contact")
    .description(
      "erase one person's name and phone numbers from the desk's cases",
    )
    .argument(
      "<person>",
      "their account's email address, or their phone number",
    )
    .action((text) =>
      withDatabase(async ({ db }) => {
        const person = await personNamed(db, text);
        const { closed, open } = await db.transaction().execute(async (trx) => {
          const counts = await eraseContactDetails(trx, person);
          await recordAudit(trx, {
            actor: "command line",
            action: "contact_details.erased",
            subject: "cases",
            detail: counts,
          });
          return counts;
        });
        print(
          `Closed cases erased: ${closed}. Open cases, to be erased once closed: ${open}.`,
        );
      }),
    );
}
