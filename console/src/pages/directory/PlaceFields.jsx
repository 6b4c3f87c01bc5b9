import { useTranslation } from "react-i18next";

import { KINDS } from "#core/directory/contacts.js";

import { Checkbox, Field, Notice, Panel } from "../../parts/index.js";

/** What makes a contact a local one, and who may see it. */
export function PlaceFields({ editing: { field, form, errorOf } }) {
  const { t, i18n } = useTranslation("directory");
  return (
    <Panel title={t("editor.place")}>
      <div className="columns">
        <Field as="select" label={t("fields.kind")} {...field("kind")}>
          <option value="">{t("editor.noKind")}</option>
          {Object.entries(KINDS).map(([kind, name]) => (
            <option key={kind} value={kind}>
              {name[i18n.language]}
            </option>
          ))}
        </Field>
        <Field label={t("fields.port")} {...field("port")} />
      </div>
      <Field
        label={t("fields.position")}
        hint={t("editor.positionHint")}
        {...field("position")}
      />
      <Checkbox label={t("editor.deskOnly")} {...form.register("deskOnly")} />
      {errorOf("deskOnly") && (
        <Notice tone="error">{errorOf("deskOnly")}</Notice>
      )}
    </Panel>
  );
}
