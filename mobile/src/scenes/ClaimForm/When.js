import { useEffect, useState } from "react";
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

/**
 * Plain fields stand in for the calendar and the dial with large text, since those cannot grow,
 * and on the web until their large file has come.
 */
function useEditor() {
  const [picker, setPicker] = useState(null);
  useEffect(() => void import("./PickerDialog").then(setPicker, () => {}), []);
  return useAppTheme().largeText || !picker ? FiguresDialog : picker.default;
}

/** The event's date and time. */
export default function When({ control, setValue }) {
  const { t } = useTranslation("customers", { keyPrefix: "form" });
  const format = useFormat();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: "occurredAt" });
  const [open, setOpen] = useState(null);
  const Editor = useEditor();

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
      onPress={() => setOpen({ part, Editor })}
    />
  );

  return (
    <FieldFrame label={t("when")} error={fieldState.error?.message}>
      <View style={styles.buttons}>
        {button("date", "calendar", formatDate(value, format))}
        {button("time", "clock-outline", formatClock(value))}
      </View>
      {open && (
        <open.Editor
          key={open.part}
          part={open.part}
          time={new Date(value)}
          onChange={change}
          onClose={() => setOpen(null)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
  button: { flexGrow: 1, maxWidth: "100%" },
});
