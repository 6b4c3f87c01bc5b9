import { mdiClose, mdiContentDuplicate, mdiPlus } from "@mdi/js";
import { useTranslation } from "react-i18next";

import { HOLIDAY_CALENDARS } from "#core/time/holidays.js";
import { weekdayName } from "#core/directory/openingText.js";
import { ALL_DAY, WEEKDAYS, weekOf } from "#core/directory/schedule.js";

import { Button, Checkbox, Field } from "../../parts/index.js";

const WEEKEND = ["sat", "sun"];

const Problem = ({ text }) =>
  text && (
    <p className="field-error" role="alert">
      {text}
    </p>
  );

function Period({ day, period, onChange, onRemove }) {
  const { t } = useTranslation("directory");
  const [from, to] = period.split("-");
  // A time field has no 24:00.
  const change = (start, end) =>
    onChange(`${start}-${end === "00:00" ? "24:00" : end}`);
  return (
    <span className="directory-period">
      <input
        type="time"
        aria-label={t("schedule.opens", { day })}
        value={from}
        onChange={({ target }) => change(target.value, to)}
      />
      –
      <input
        type="time"
        aria-label={t("schedule.closes", { day })}
        value={to === "24:00" ? "00:00" : to}
        onChange={({ target }) => change(from, target.value)}
      />
      <Button
        variant="quiet"
        icon={mdiClose}
        label={t("schedule.removePeriod", { day })}
        onClick={onRemove}
      />
    </span>
  );
}

function Day({ weekday, periods, error, onChange, children }) {
  const { t, i18n } = useTranslation("directory");
  const day = weekdayName(weekday, i18n.language);
  const allDay = periods.join() === ALL_DAY;
  const add = () =>
    onChange([...periods, periods.length > 0 ? "-" : "09:00-18:00"]);
  return (
    <div className="directory-day" role="group" aria-label={day}>
      <strong>{day}</strong>
      <Checkbox
        label={t("schedule.allDay")}
        checked={allDay}
        onChange={() => onChange(allDay ? [] : [ALL_DAY])}
      />
      <div className="row">
        {periods.length === 0 && (
          <span className="muted">{t("schedule.closed")}</span>
        )}
        {!allDay && (
          <>
            {periods.map((period, index) => (
              <Period
                key={index}
                day={day}
                period={period}
                onChange={(changed) => onChange(periods.with(index, changed))}
                onRemove={() => onChange(periods.toSpliced(index, 1))}
              />
            ))}
            <Button
              variant="quiet"
              icon={mdiPlus}
              label={t("schedule.addPeriod", { day })}
              onClick={add}
            />
          </>
        )}
        {children}
        <Problem text={error} />
      </div>
    </div>
  );
}

function Moment({ end, value, onChange }) {
  const { t } = useTranslation("directory");
  const [date, time = ""] = value.split("T");
  const change = (day, hour) => onChange(hour ? `${day}T${hour}` : day);
  return (
    <>
      <Field
        type="date"
        label={t(`schedule.${end}`)}
        value={date}
        onChange={({ target }) => change(target.value, time)}
      />
      <Field
        type="time"
        label={t(`schedule.${end}Time`)}
        value={time}
        onChange={({ target }) => change(date, target.value)}
      />
    </>
  );
}

/** A week, its holidays and its closures. `problemAt(path)` gives the error of a part, such as `week.mon`. */
export function ScheduleEditor({ schedule, onChange, problemAt }) {
  const { t } = useTranslation("directory");
  const { week, holidays, closures } = schedule;
  const change = (part) => onChange({ ...schedule, ...part });
  const copyMonday = () =>
    change({
      week: weekOf((day) => week[WEEKEND.includes(day) ? day : "mon"]),
    });

  return (
    <>
      <div>
        {WEEKDAYS.map((day) => (
          <Day
            key={day}
            weekday={day}
            periods={week[day]}
            error={problemAt(`week.${day}`)}
            onChange={(periods) =>
              change({ week: { ...week, [day]: periods } })
            }
          >
            {day === "mon" && (
              <Button
                variant="quiet"
                icon={mdiContentDuplicate}
                label={t("schedule.copyMonday")}
                onClick={copyMonday}
              />
            )}
          </Day>
        ))}
      </div>
      <Field
        as="select"
        label={t("schedule.holidays")}
        value={holidays ?? ""}
        onChange={({ target }) => change({ holidays: target.value || null })}
      >
        <option value="">{t("schedule.openOnHolidays")}</option>
        {HOLIDAY_CALENDARS.map((code) => (
          <option key={code} value={code}>
            {t("schedule.closedOnHolidays", { place: t(`calendars.${code}`) })}
          </option>
        ))}
      </Field>
      {closures.map((closure, index) => {
        const set = (part) =>
          change({ closures: closures.with(index, { ...closure, ...part }) });
        const name = t("schedule.closure", { number: index + 1 });
        return (
          <fieldset key={index}>
            <legend>{name}</legend>
            <div className="row directory-closure">
              <Moment
                end="from"
                value={closure.from}
                onChange={(from) => set({ from })}
              />
              <Moment
                end="to"
                value={closure.to}
                onChange={(to) => set({ to })}
              />
              <Button
                variant="quiet"
                icon={mdiClose}
                label={t("schedule.removeClosure", { number: index + 1 })}
                onClick={() =>
                  change({ closures: closures.toSpliced(index, 1) })
                }
              />
            </div>
            <Problem text={problemAt(`closures.${index}`)} />
          </fieldset>
        );
      })}
      <div className="row">
        <Button
          icon={mdiPlus}
          onClick={() =>
            change({ closures: [...closures, { from: "", to: "" }] })
          }
        >
          {t("schedule.addClosure")}
        </Button>
      </div>
    </>
  );
}
