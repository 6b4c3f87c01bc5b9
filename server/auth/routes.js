import {
  codeAnswerSchema,
  codeRequestSchema,
  normaliseEmail,
} from "#core/auth/schemas.js";
import { recordAudit } from "../audit/trail.js";
import { seedOnce } from "../db/seedOnce.js";
import { httpError } from "../web/errors.js";
import { clientAddress } from "../web/rateLimit.js";
import { flag, record, text } from "../web/replies.js";
import { codeMail } from "./codeMail.js";
import { issueCode, redeemCode } from "./codes.js";
import { addOperator } from "./operators.js";
import { digest } from "./secrets.js";
import { closeSession } from "./sessions.js";

export const DEMO_OPERATOR = "operator@example.com";

const user = record({ id: text, email: text, operator: flag });

const route = (access, summary, { body, reply = record({}) } = {}) => ({
  config: { access },
  schema: {
    tags: ["Sign-in"],
    summary,
    ...(body && { body }),
    response: { 200: reply },
  },
});

const languageOf = ({ body, headers }) =>
  body.language ?? (/^fr\b/i.test(headers["accept-language"]) ? "fr" : "en");

export default async function authRoutes(app) {
  const { db } = app;
  if (app.config.demo)
    await seedOnce(db, "operators", (trx) =>
      addOperator(trx, DEMO_OPERATOR, "demo"),
    );

  app.housekeeping.add("sign-ins", async (now) => {
    for (const table of ["signInCodes", "sessions", "attempts"])
      await db
        .deleteFrom(table)
        .where("expiresAt", "<", now.toISOString())
        .execute();
  });

  app.post(
    "/auth/code",
    route("public", "Mail a sign-in code", { body: codeRequestSchema }),
    async (request) => {
      const email = normaliseEmail(request.body.email);
      const language = languageOf(request);
      await issueCode(db, { email, address: clientAddress(request) }, (code) =>
        codeMail(app.config, { email, code, language })
          .then(app.sendMail)
          .catch((error) => {
            request.log.error({ err: error }, "sign-in mail not sent");
            throw httpError(
              503,
              "The mail could not be sent. Check the address and try again.",
              { code: "mail_failed" },
            );
          }),
      );
      return {};
    },
  );

  app.post(
    "/auth/verify",
    route("public", "Trade a code for a token", {
      body: codeAnswerSchema,
      reply: record({ token: text, user }),
    }),
    async (request, reply) => {
      const email = normaliseEmail(request.body.email);
      const code = request.body.code.replace(/\s/g, "");
      const session = await redeemCode(db, {
        email,
        code,
        address: clientAddress(request),
      });
      if (session.user.operator)
        await recordAudit(db, {
          actor: email,
          action: "operator.signed_in",
          subject: `operator:${email}`,
        });
      reply.header("cache-control", "no-store");
      return session;
    },
  );

  app.get(
    "/auth/me",
    route("user", "Who the token belongs to", { reply: user }),
    async (request) => request.user,
  );

  async function revoke(sessionId) {
    await closeSession(db, sessionId);
    await app.bus.publish("session.closed", sessionId);
    return {};
  }

  app.post(
    "/auth/sign-out",
    route("user", "Revoke the token, and stop its pushes"),
    (request) => revoke(request.sessionId),
  );

  app.post(
    "/auth/revoke",
    route("public", "Revoke a token that the phone no longer signs in with", {
      body: record({ token: { ...text, maxLength: 200 } }),
    }),
    (request) => revoke(digest(request.body.token)),
  );
}
