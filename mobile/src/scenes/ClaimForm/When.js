import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import {
  Calendar,
  enGB,
  fr,
  registerTranslation,
  TimePicker,
} from "react-native-paper-dates";

import { oldestEvent } from "#core/claims/rules.js";
import { formatClock, formatDate } from "#core/format/index.js";
import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import FieldFrame from "~/components/FieldFrame";
import Icon from "~/components/Icon";
import useFormat from "~/hooks/useFormat";
import { SPACE, useAppTheme } from "~/theme";

const LOCALES = { en: "en-GB", fr: "fr" };
registerTranslation(LOCALES.en, enGB);
registerTranslation(LOCALES.fr, fr);

// Paper's own icons are announced as images with no name.
const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

function DayPicker({ time, locale, onChange, onDone }) {
  const theme = useAppTheme();
  const [range] = useState(() => ({
    startDate: oldestEvent(Date.now()),
    endDate: new Date(),
  }));
  function choose({ date }) {
    const chosen = new Date(time);
    chosen.setFullYear(date.getFullYear(), date.getMonth(), date.getDate());
    onChange(chosen);
    onDone();
  }
  return (
    <View style={styles.calendar}>
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        <Calendar
          mode="single"
          locale={locale}
          date={time}
          validRange={range}
          startYear={range.startDate.getFullYear()}
          endYear={range.endDate.getFullYear()}
          startWeekOnMonday
          onChange={choose}
        />
      </PaperProvider>
    </View>
  );
}

function ClockPicker({ time, locale, onChange }) {
  const [focused, setFocused] = useState("hours");
  function choose({ hours, minutes, focused: next }) {
    if (next) setFocused(next);
    // The dial calls midnight 24, which would move to the next day.
    onChange(new Date(new Date(time).setHours(hours % 24, minutes, 0, 0)));
  }
  return (
    <View style={styles.clock}>
      <TimePicker
        inputType="picker"
        use24HourClock
        inputFontSize={40}
        locale={locale}
        hours={time.getHours()}
        minutes={time.getMinutes()}
        focused={focused}
        onFocusInput={setFocused}
        onChange={choose}
      />
    </View>
  );
}

/** The event's date and time. The pickers sit in our own dialog: the library's modals would cover MOB. */
export default function When({ control }) {
  const { t } = useTranslation("customers", { keyPrefix: "form" });
  const format = useFormat();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: "occurredAt" });
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  const Picker = open === "date" ? DayPicker : ClockPicker;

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
        <Dialog testID="claim-when" title={t(open)} onDismiss={close}>
          <Picker
            time={new Date(value)}
            locale={LOCALES[format.language]}
            onChange={(time) => onChange(time.toISOString())}
            onDone={close}
          />
          <Button testID="claim-when-done" label={t("done")} onPress={close} />
        </Dialog>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
  button: { flexGrow: 1, maxWidth: "100%" },
  calendar: { height: 412, marginHorizontal: -SPACE.m },
  clock: { alignItems: "center" },
});
