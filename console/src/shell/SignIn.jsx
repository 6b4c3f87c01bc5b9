import { useState } from "react";
import { useTranslation } from "react-i18next";

import { api, useAction } from "../api/index.js";
import { startSession, useSession } from "../api/session.js";
import { Button, ErrorNotice, Field, Notice } from "../parts/index.js";
import { Header } from "./Header.jsx";
import { insurer } from "./insurer.js";
import { CutOffWarning } from "./Warnings.jsx";

const submitting = (action) => (event) => {
  event.preventDefault();
  action(Object.fromEntries(new FormData(event.currentTarget)));
};

function EmailStep({ onSent }) {
  const { t, i18n } = useTranslation();
  const send = useAction(
    ({ email }) =>
      api("POST", "/auth/code", { body: { email, language: i18n.language } }),
    { onSuccess: (_answer, { email }) => onSent(email) },
  );
  return (
    <form className="stack" onSubmit={submitting(send.mutate)}>
      <p>{t("signIn.intro")}</p>
      <Field
        label={t("signIn.email")}
        name="email"
        type="email"
        autoComplete="email"
        required
        autoFocus
      />
      <ErrorNotice error={send.error} />
      <Button type="submit" variant="primary" busy={send.isPending}>
        {t("signIn.sendCode")}
      </Button>
    </form>
  );
}

function CodeStep({ email, onBack }) {
  const { t } = useTranslation();
  const verify = useAction(
    ({ code }) =>
      api("POST", "/auth/verify", {
        body: { email, code },
      }),
    { onSuccess: (answer) => answer.user.operator && startSession(answer) },
  );
  const wrong = [400, 401].includes(verify.error?.status);
  return (
    <form className="stack" onSubmit={submitting(verify.mutate)}>
      <p>{t("signIn.codeSent", { email })}</p>
      <Field
        label={t("signIn.code")}
        name="code"
        inputMode="numeric"
        autoComplete="one-time-code"
        error={wrong && t("signIn.wrongCode")}
        required
        autoFocus
      />
      {!wrong && <ErrorNotice error={verify.error} />}
      {verify.data?.user.operator === false && (
        <Notice tone="error">{t("signIn.notOperator")}</Notice>
      )}
      <Button type="submit" variant="primary" busy={verify.isPending}>
        {t("signIn.submit")}
      </Button>
      <Button variant="quiet" onClick={onBack}>
        {t("signIn.back")}
      </Button>
    </form>
  );
}

export function SignIn() {
  const { t } = useTranslation();
  const expired = useSession((session) => session.expired);
  const [email, setEmail] = useState(null);
  return (
    <div className="shell">
      <Header />
      <main id="main" className="sign-in" tabIndex={-1}>
        {expired && <CutOffWarning cause="expired" />}
        <div className="panel stack">
          <h1>{t("signIn.title")}</h1>
          {email ? (
            <CodeStep email={email} onBack={() => setEmail(null)} />
          ) : (
            <EmailStep onSent={setEmail} />
          )}
          {insurer.demo && <Notice>{t("signIn.demo")}</Notice>}
        </div>
      </main>
    </div>
  );
}
