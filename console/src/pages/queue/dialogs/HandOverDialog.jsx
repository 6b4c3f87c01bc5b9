import { useTranslation } from "react-i18next";

import { useMyEmail, useResource } from "../../../api/index.js";
import { Dialog, ErrorNotice, Field } from "../../../parts/index.js";
import { useCaseAction } from "../cases.js";
import { apiPath } from "../paths.js";
import { nameOf } from "../words.js";
import { Submit } from "./Submit.jsx";

const NOBODY = "nobody";

/** Gives a case to a colleague, who is alerted, or back to the queue. */
export function HandOverDialog({ detail, onClose, onDone }) {
  const { t } = useTranslation("queue");
  const me = useMyEmail();
  const colleagues = useResource("/operator/colleagues");
  const handOver = useCaseAction("PUT", apiPath(detail, "owner"), {
    onSuccess: onDone,
  });
  const others = (colleagues.data?.items ?? []).filter(
    ({ email }) => email !== detail.owner && email !== me,
  );

  function submit(event) {
    event.preventDefault();
    const owner = new FormData(event.currentTarget).get("owner");
    handOver.mutate({ owner: owner === NOBODY ? null : owner });
  }

  return (
    <Dialog
      title={t("handOver.title", {
        boat: nameOf(detail, t),
        reference: detail.reference,
      })}
      onClose={onClose}
    >
      <form className="stack" onSubmit={submit}>
        <Field
          as="select"
          name="owner"
          label={t("handOver.to")}
          hint={t("handOver.hint")}
          required
        >
          <option value="">{t("choose")}</option>
          {others.map(({ email }) => (
            <option key={email}>{email}</option>
          ))}
          {detail.owner && (
            <option value={NOBODY}>{t("handOver.nobody")}</option>
          )}
        </Field>
        <ErrorNotice error={colleagues.error} />
        <Submit action={handOver}>{t("handOver.confirm")}</Submit>
      </form>
    </Dialog>
  );
}
