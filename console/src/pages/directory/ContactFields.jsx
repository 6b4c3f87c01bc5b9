import { useTranslation } from "react-i18next";

import {
  DESK_ID,
  GROUPS,
  SITUATIONS,
  findClaimsService,
  isLocal,
} from "#core/directory/contacts.js";
import {
  languagesLeftBehind,
  summariseSchedule,
} from "#core/directory/openingText.js";
import { isAlwaysOpen, weekOf } from "#core/directory/schedule.js";

import { Button, Checkbox, Field, Notice, Panel } from "../../parts/index.js";
import { PlaceFields } from "./PlaceFields.jsx";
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
  const textLags = languagesLeftBehind(saved, values).length > 0;
  const isFixed =
    saved.id === DESK_ID && saved.schedule && isAlwaysOpen(saved.schedule);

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

  function setZone({ target }) {
    const { timeZone: _former, ...rest } = schedule;
    setSchedule(target.value ? { ...rest, timeZone: target.value } : rest);
  }

  if (isFixed)
    return (
      <Panel title={t("editor.hours")}>
        <p>{t("editor.deskHours")}</p>
        <Translated name="hoursText" editing={editing} />
      </Panel>
    );
  return (
    <Panel title={t("editor.hours")}>
      <Checkbox
        label={t("editor.scheduled", {
          timeZone: schedule?.timeZone ?? directory.timeZone,
        })}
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
      {schedule && (values.position || schedule.timeZone) && (
        <Field
          as="select"
          label={t("fields.timeZone")}
          value={schedule.timeZone ?? ""}
          error={within("timeZone")?.message[i18n.language]}
          onChange={setZone}
        >
          <option value="">
            {t("editor.ownZone", { timeZone: directory.timeZone })}
          </option>
          {Intl.supportedValuesOf("timeZone").map((zone) => (
            <option key={zone}>{zone}</option>
          ))}
        </Field>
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
  const others = directory.items.filter(
    (other) =>
      other.id !== saved.id &&
      (!isLocal(other) || other.id === saved.alternativeId),
  );
  const claimsService = findClaimsService(directory.items);
  // A claims contact fills an empty Claims service screen, unless its editor says otherwise.
  function chooseGroup({ target }) {
    if (!saved.id && !claimsService && !values.kind)
      form.setValue("claimsService", target.value === "claims");
  }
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
          <Field
            as="select"
            label={t("fields.group")}
            {...field("group", { onChange: chooseGroup })}
          >
            {groups.map((group) => (
              <option key={group} value={group}>
                {GROUPS[group][language]}
              </option>
            ))}
          </Field>
        </div>
        {(values.group === "claims" || values.claimsService) && (
          <Checkbox
            label={
              claimsService && claimsService.id !== saved.id
                ? t("editor.claimsServiceInstead", {
                    name: claimsService.title[language],
                  })
                : t("editor.claimsService")
            }
            {...form.register("claimsService")}
          />
        )}
      </Panel>
      {saved.id !== DESK_ID && <PlaceFields editing={editing} />}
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
        <Field
          label={t("fields.searchWords")}
          hint={t("editor.searchWordsHint")}
          {...field("searchWords")}
        />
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
