import { lazy, Suspense, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { utcOffsetAt } from "#core/claims/draft.js";
import { formatClock, formatDate } from "#core/format/index.js";
import Button from "~/components/Button";
import FieldFrame from "~/components/FieldFrame";
import useFormat from "~/hooks/useFormat";
import { SPACE, useAppTheme } from "~/theme";

import FiguresDialog from "./FiguresDialog";

// On the web the calendar is a large file of its own.
const PickerDialog = lazy(() => import("./PickerDialog"));

/** The event's date and time. A calendar and a dial cannot grow, so large text gets fields instead. */
export default function When({ control, setValue }) {
  const { t } = useTranslation("customers", { keyPrefix: "form" });
  const format = useFormat();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: "occurredAt" });
  const [open, setOpen] = useState(null);
  const Editor = useAppTheme().largeText ? FiguresDialog : PickerDialog;

  function change(time) {
    setValue("utcOffsetMinutes", utcOffsetAt(time));
    onChange(time.toISOString());
  }

  const button = (part, icon, shown) => (
    <Button
      testID={`claim-${part}`}
      outlined
      icon={icon}
      label={shown}
      aria-label={`${t(part)}, ${shown}`}
      style={styles.button}
      onPress={() => setOpen(part)}
    />
  );

  return (
    <FieldFrame label={t("when")} error={fieldState.error?.message}>
      <View style={styles.buttons}>
        {button("date", "calendar", formatDate(value, format))}
        {button("time", "clock-outline", formatClock(value))}
      </View>
      {open && (
        <Suspense>
          <Editor
            key={open}
            part={open}
            time={new Date(value)}
            onChange={change}
            onClose={() => setOpen(null)}
          />
        </Suspense>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
  button: { flexGrow: 1, maxWidth: "100%" },
});
