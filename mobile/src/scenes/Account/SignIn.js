import { useTranslation } from "react-i18next";

import {
  CODE_MINUTES,
  codeAnswerSchema,
  codeRequestSchema,
  normaliseEmail,
} from "#core/auth/schemas.js";
import Button from "~/components/Button";
import FormText from "~/components/FormText";
import Notice from "~/components/Notice";
import Section from "~/components/Section";
import Text from "~/components/Text";
import Screen from "~/containers/Screen";
import SignOut from "~/containers/SignOut";
import useNow from "~/hooks/useNow";
import useSchemaForm from "~/hooks/useSchemaForm";
import useServerCall from "~/hooks/useServerCall";
import { useAccount } from "~/stores/account";
import { forgetCode, requestCode, signIn } from "~/stores/signIn";
import { showToast } from "~/stores/toast";

/** Sign-in by email code. After an expiry the address is fixed, since the drafts here are that user's. */
export default function SignIn({ expiredEmail }) {
  const { t, i18n } = useTranslation("customers", { keyPrefix: "signIn" });
  const codeSent = useAccount((state) => state.codeSent);
  const isCodeAlive = useNow(60_000) - codeSent?.at < CODE_MINUTES * 60_000;
  const sentTo = isCodeAlive ? codeSent.email : null;
  const { run, busy, failure } = useServerCall();
  const { control, handleSubmit, resetField } = useSchemaForm({
    schema: sentTo ? codeAnswerSchema : codeRequestSchema,
    errors: "customers:errors",
    defaultValues: { email: expiredEmail ?? codeSent?.email ?? "", code: "" },
  });

  const sendCode = (email) =>
    run(async () => {
      await requestCode(email, i18n.language);
      if (sentTo) showToast(t("sentAgain"));
      resetField("code");
    });
  const submit = handleSubmit(({ email, code }) =>
    sentTo
      ? run(() => signIn({ email: sentTo, code }))
      : sendCode(normaliseEmail(email)),
  );

  return (
    <Screen
      actions={
        <Button
          testID="sign-in-submit"
          size="bar"
          label={t(sentTo ? "title" : "sendCode")}
          busy={busy}
          onPress={submit}
        />
      }
    >
      {expiredEmail && <Notice tone="warning" message={t("expired")} />}
      <Section title={t("title")}>
        <Text>{sentTo ? t("sent", { email: sentTo }) : t("intro")}</Text>
      </Section>
      {sentTo ? (
        <FormText
          key="code"
          testID="sign-in-code"
          control={control}
          name="code"
          label={t("code")}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={submit}
        />
      ) : (
        <FormText
          key="email"
          testID="sign-in-email"
          control={control}
          name="email"
          label={t("email")}
          hint={t(expiredEmail ? "sameEmail" : "emailHint")}
          readOnly={Boolean(expiredEmail)}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
      )}
      {failure && (
        <Notice testID="sign-in-failure" tone="danger" message={failure} />
      )}
      {sentTo && (
        <Button
          outlined
          label={t("sendAgain")}
          disabled={busy}
          onPress={() => sendCode(sentTo)}
        />
      )}
      {sentTo && !expiredEmail && (
        <Button outlined label={t("otherEmail")} onPress={forgetCode} />
      )}
      <SignOut testID="account-sign-out" />
    </Screen>
  );
}
