import { useMemo, useState } from "react";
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
import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import Icon from "~/components/Icon";
import useFormat from "~/hooks/useFormat";
import { SPACE, useAppTheme } from "~/theme";

import { FIGURES } from "./figures";

const LOCALES = { en: "en-GB", fr: "fr" };
registerTranslation(LOCALES.en, enGB);
registerTranslation(LOCALES.fr, fr);

// Paper's own icons are announced as images with no name.
const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

// The calendar writes its days in Paper's 12-point font, and its month in a faded 14-point one.
const withLegibleDays = (theme) => ({
  ...theme,
  colors: { ...theme.colors, onSurfaceVariant: theme.colors.text },
  fonts: {
    ...theme.fonts,
    bodySmall: theme.fonts.bodyLarge,
    titleSmall: theme.fonts.bodyLarge,
  },
});

function DayPicker({ time, locale, onChange, onDone }) {
  const theme = useAppTheme();
  const calendarTheme = useMemo(() => withLegibleDays(theme), [theme]);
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
      <PaperProvider theme={calendarTheme} settings={PAPER_SETTINGS}>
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
    onChange(FIGURES.time.write(time, { hours: hours % 24, minutes }));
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

/** A calendar or a clock dial, by `part`. It sits in our own dialog: the library's modals would cover MOB. */
export default function PickerDialog({ part, time, onChange, onClose }) {
  const { t } = useTranslation("customers", { keyPrefix: "form" });
  const { language } = useFormat();
  const Picker = part === "date" ? DayPicker : ClockPicker;
  return (
    <Dialog
      testID="claim-when"
      title={t(part)}
      action={
        <Button testID="claim-when-done" label={t("done")} onPress={onClose} />
      }
      onDismiss={onClose}
    >
      <Picker
        time={time}
        locale={LOCALES[language]}
        onChange={onChange}
        onDone={onClose}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  calendar: {
    height: 412,
    marginHorizontal: -SPACE.m,
    marginVertical: -SPACE.m,
  },
  clock: { alignItems: "center" },
});
