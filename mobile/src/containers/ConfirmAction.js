import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import Notice from "~/components/Notice";
import useServerCall from "~/hooks/useServerCall";

/** Asks before an `action` that cannot be undone, and stays open with the cause if it fails. */
export default function ConfirmAction({
  label,
  action,
  onClose,
  testID,
  children,
  ...words
}) {
  const { t } = useTranslation();
  const { run, busy, failure } = useServerCall();
  return (
    <Dialog {...words} testID={`${testID}-dialog`} onDismiss={onClose}>
      {children}
      {failure && <Notice tone="danger" message={failure} />}
      <Button
        testID={`${testID}-confirm`}
        label={label}
        busy={busy}
        onPress={async () => (await run(action)) && onClose()}
      />
      <Button
        testID={`${testID}-cancel`}
        outlined
        label={t("cancel")}
        onPress={onClose}
      />
    </Dialog>
  );
}
