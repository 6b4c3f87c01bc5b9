import { useTranslation } from "react-i18next";

import { DESK_ID, GROUPS, SITUATIONS } from "#core/directory/contacts.js";
import { summariseSchedule } from "#core/directory/openingText.js";
import { weekOf } from "#core/directory/schedule.js";

import { Button, Checkbox, Field, Notice, Panel } from "../../parts/index.js";
import { ScheduleEditor } from "./ScheduleEditor.jsx";

const LANGUAGES = ["fr", "en"];
const OFFICE_HOURS = {
  week: weekOf((day) => (["sat", "sun"].includes(day) ? [] : ["09:00-18:00"])),
  holidays: null,
  closures: [],
};

function Translated({ name, editing, ...props }) {
  const { t } = useTranslation("directory");
  return (
    <div className="columns">
      {LANGUAGES.map((language) => (
        <Field
          key={language}
          lang={language}
          label={t(`editor.in.${language}`, { field: t(`fields.${name}`) })}
          {...editing.field(`${name}.${language}`)}
          {...props}
        />
      ))}
    </div>
  );
}

function Hours({ editing, problems, saved, directory, others }) {
  const { t, i18n } = useTranslation("directory");
  const { form, values } = editing;
  const { schedule } = values;
  const setSchedule = (value) => form.setValue("schedule", value);
  const within = (path) =>
    problems.find(({ field }) => `${field}.`.startsWith(`schedule.${path}.`));
  // A row that was just added is empty, which is no mistake until the form is sent.
  const problemAt = (path) =>
    form.formState.isSubmitted && within(path)?.message[i18n.language];
  const summary = (of) =>
    of && LANGUAGES.map((language) => summariseSchedule(of, language));
  const textLags =
    schedule &&
    saved.hoursText &&
    String(summary(schedule)) !== String(summary(saved.schedule)) &&
    LANGUAGES.some(
      (language) => values.hoursText[language] === saved.hoursText[language],
    );

  function writeText() {
    for (const language of LANGUAGES) {
      form.setValue(
        `hoursText.${language}`,
        summariseSchedule(schedule, language),
        { shouldValidate: true },
      );
    }
  }
  const writeButton = (
    <Button onClick={writeText}>{t("editor.writeHours")}</Button>
  );

  return (
    <Panel title={t("editor.hours")}>
      <Checkbox
        label={t("editor.scheduled", { timeZone: directory.timeZone })}
        checked={Boolean(schedule)}
        onChange={() =>
          setSchedule(schedule ? null : (saved.schedule ?? OFFICE_HOURS))
        }
      />
      {schedule && (
        <ScheduleEditor
          schedule={schedule}
          onChange={setSchedule}
          problemAt={problemAt}
        />
      )}
      <Translated name="hoursText" editing={editing} as="textarea" rows={3} />
      {textLags ? (
        <Notice tone="warning" action={writeButton}>
          {t("editor.textLags")}
        </Notice>
      ) : (
        schedule && <div className="row">{writeButton}</div>
      )}
      <Field
        as="select"
        label={t("fields.alternativeId")}
        {...editing.field("alternativeId")}
      >
        <option value="">{t("editor.noAlternative")}</option>
        {others.map(({ id, title }) => (
          <option key={id} value={id}>
            {title[i18n.language]}
          </option>
        ))}
      </Field>
    </Panel>
  );
}

/** Every field of a contact. `saved` is the contact as it is stored. */
export function ContactFields({ editing, problems, saved, directory }) {
  const { t, i18n } = useTranslation("directory");
  const { language } = i18n;
  const { field, form, values } = editing;
  const groups = saved.id === DESK_ID ? [saved.group] : Object.keys(GROUPS);
  const others = directory.items.filter(({ id }) => id !== saved.id);
  const toggle = (situation) => {
    const rest = values.situations.filter((other) => other !== situation);
    form.setValue(
      "situations",
      rest.length < values.situations.length ? rest : [...rest, situation],
    );
  };

  return (
    <>
      <Panel title={t("editor.who")}>
        <Translated name="title" editing={editing} />
        <Translated name="purpose" editing={editing} as="textarea" rows={2} />
        <div className="columns">
          <Field
            type="tel"
            label={t("fields.phone")}
            hint={t("editor.phoneHint")}
            {...field("phone")}
          />
          <Field
            type="tel"
            label={t("fields.secondPhone")}
            {...field("secondPhone")}
          />
        </div>
        <div className="columns">
          <Field
            type="email"
            label={t("fields.email")}
            {...field("email", { deps: "phone" })}
          />
          <Field as="select" label={t("fields.group")} {...field("group")}>
            {groups.map((group) => (
              <option key={group} value={group}>
                {GROUPS[group][language]}
              </option>
            ))}
          </Field>
        </div>
      </Panel>
      <Hours
        editing={editing}
        problems={problems}
        saved={saved}
        directory={directory}
        others={others}
      />
      <Panel title={t("editor.guidance")}>
        <fieldset>
          <legend>{t("fields.situations")}</legend>
          <div className="row directory-situations">
            {Object.entries(SITUATIONS).map(([situation, name]) => (
              <Checkbox
                key={situation}
                label={name[language]}
                checked={values.situations.includes(situation)}
                onChange={() => toggle(situation)}
              />
            ))}
          </div>
        </fieldset>
        <Translated
          name="haveReady"
          editing={editing}
          as="textarea"
          rows={4}
          hint={t("editor.onePerLine")}
        />
      </Panel>
    </>
  );
}
