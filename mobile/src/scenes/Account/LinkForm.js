import { useTranslation } from "react-i18next";

import { policyLinkSchema } from "#core/claims/schemas.js";
import Button from "~/components/Button";
import Card from "~/components/Card";
import FormText from "~/components/FormText";
import Notice from "~/components/Notice";
import useSchemaForm from "~/hooks/useSchemaForm";
import useServerCall from "~/hooks/useServerCall";
import { linkPolicy } from "~/stores/policies";

export default function LinkForm({ onLinked }) {
  const { t } = useTranslation("customers", { keyPrefix: "account" });
  const { run, busy, failure } = useServerCall();
  const { control, handleSubmit, setFocus } = useSchemaForm({
    schema: policyLinkSchema,
    errors: "customers:errors",
    defaultValues: { policyNumber: "", boatName: "" },
  });
  const submit = handleSubmit((typed) =>
    run(() => linkPolicy(typed).then(onLinked)),
  );

  return (
    <Card>
      <FormText
        testID="policy-number"
        control={control}
        name="policyNumber"
        label={t("policyNumber")}
        hint={t("policyNumberHint")}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("boatName")}
      />
      <FormText
        testID="policy-boat"
        control={control}
        name="boatName"
        label={t("boatName")}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      {failure && (
        <Notice testID="policy-failure" tone="danger" message={failure} />
      )}
      <Button
        testID="policy-link"
        icon="link-variant"
        label={t("link")}
        busy={busy}
        onPress={submit}
      />
    </Card>
  );
}
