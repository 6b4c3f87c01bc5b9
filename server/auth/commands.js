import { isEmail, normaliseEmail } from "#core/auth/schemas.js";
import { addOperator, listOperators, removeOperator } from "./operators.js";

const ACTOR = "command line";

function readEmail(text) {
  if (!isEmail(text)) throw new Error(`"${text}" is not an email address.`);
  return normaliseEmail(text);
}

export default function operatorCommands(program, { withDatabase, print }) {
  const change = (apply, email) =>
    withDatabase(({ db }) =>
      db.transaction().execute((trx) => apply(trx, email, ACTOR)),
    );
  const operator = program
    .command("operator")
    .description("keep the list of who may use the console");

  operator
    .command("add")
    .description(
      "let someone sign in to the console, and lift any sign-in limit on them",
    )
    .argument("<email>", "the address that receives their codes", readEmail)
    .action(async (email) => {
      const added = await change(addOperator, email);
      print(`${email} is ${added ? "now" : "already"} an operator.`);
    });

  operator
    .command("remove")
    .description("take someone off the list and sign them out everywhere")
    .argument("<email>", "the operator's address", readEmail)
    .action(async (email) => {
      if (!(await change(removeOperator, email)))
        throw new Error(`${email} is not an operator.`);
      print(`${email} is no longer an operator.`);
    });

  operator
    .command("list")
    .description("print the operators' addresses, one a line")
    .action(() =>
      withDatabase(async ({ db }) => {
        for (const { email } of await listOperators(db)) print(email);
      }),
    );
}
