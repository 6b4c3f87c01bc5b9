import { mdiLock } from "@mdi/js";
import { useTranslation } from "react-i18next";

import { MAX_OPERATOR_TEXT } from "#core/assistance/schemas.js";

import {
  Button,
  ErrorNotice,
  Field,
  Icon,
  Panel,
  Time,
} from "../../../parts/index.js";
import { KEYS } from "../shortcuts.js";
import { shortName } from "../words.js";
import { useComposer } from "./useComposer.js";

/** What operators write for each other. It looks nothing like the messages, which the boater reads. */
export function NotesPanel({ detail }) {
  const { t } = useTranslation("queue");
  const composer = useComposer(detail, "notes", "note");
  const notes = detail.history.filter((entry) => entry.detail?.note);

  return (
    <Panel
      className="notes"
      title={
        <>
          <Icon path={mdiLock} /> {t("notes.title")}
        </>
      }
    >
      {notes.length > 0 && (
        <ol className="timeline" data-testid="entry-notes">
          {notes.map(({ id, at, actor, detail: { note } }) => (
            <li key={id}>
              <Time value={at} />
              <p className="typed">
                {note} <span className="muted">— {shortName(actor)}</span>
              </p>
            </li>
          ))}
        </ol>
      )}
      <form className="composer" onSubmit={composer.submit}>
        <Field
          {...composer.field}
          label={t("notes.write")}
          aria-keyshortcuts={KEYS.note}
          maxLength={MAX_OPERATOR_TEXT}
        />
        <Button type="submit" icon={mdiLock} busy={composer.isPending}>
          {t("notes.add")}
        </Button>
        <ErrorNotice error={composer.error} ns="queue" />
      </form>
    </Panel>
  );
}
