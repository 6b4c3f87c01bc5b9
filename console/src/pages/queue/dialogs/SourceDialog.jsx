import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { Checkbox, Dialog } from "../../../parts/index.js";
import { useManyCasesAction } from "../cases.js";
import { useOpenCases } from "../openCases.js";
import { CaseChoice } from "./CaseChoice.jsx";
import { OutcomeField } from "./OutcomeField.jsx";
import { Submit } from "./Submit.jsx";

const FEWEST_ALIKE = 5;

// A flood repeats itself, perhaps with a counter.
function patternOf({
  boat,
  reason,
  note,
  personsOnBoard,
  position,
  callbackNumber,
}) {
  const words = [boat?.name, reason, note].join().replace(/\d+/g, "");
  return [words, personsOnBoard, !position, !callbackNumber].join();
}

/**
 * A source's open cases, the least like the others first, since that is where a real boat would be.
 * `bulk` is what one click selects: the cases that nobody has, and only the `alike` ones if there are any.
 */
function casesFrom(source) {
  const rows = useOpenCases
    .getState()
    .cases.filter((row) => row.source === source);
  const groups = [...Map.groupBy(rows, patternOf).values()].sort(
    (a, b) => a.length - b.length,
  );
  const unowned = (cases) =>
    cases.filter((row) => !row.owner).map(({ id }) => id);
  const alike = unowned(
    groups.filter(({ length }) => length >= FEWEST_ALIKE).flat(),
  );
  return {
    rows: groups.flat(),
    bulk:
      alike.length > 0
        ? { name: "alike", ids: alike }
        : { name: "all", ids: unowned(rows) },
  };
}

/** Closes several cases of one source together. It lists them as they were when it opened, so none goes unseen. */
export function SourceDialog({ source, onClosedCases, onClose }) {
  const { t } = useTranslation("queue");
  const [{ rows, bulk }] = useState(() => casesFrom(source));
  const [chosen, setChosen] = useState(new Set());
  const close = useManyCasesAction("/close", "cases", {
    onSuccess(ids) {
      onClosedCases(ids);
      onClose();
    },
  });

  const toggle = useCallback(({ target: { value: id, checked } }) => {
    setChosen((before) => {
      const others = [...before].filter((each) => each !== id);
      return new Set(checked ? [...others, id] : others);
    });
  }, []);

  function submit(event) {
    event.preventDefault();
    close.mutate({
      cases: rows
        .filter(({ id }) => chosen.has(id))
        .map(({ id, revision }) => ({ id, revision })),
      outcome: new FormData(event.currentTarget).get("outcome"),
    });
  }

  return (
    <Dialog
      title={t("source.title", { count: rows.length })}
      onClose={onClose}
      wide
    >
      <form className="stack" onSubmit={submit}>
        <p>{t("source.text")}</p>
        <div className="source-tools">
          <Checkbox
            label={t(`source.${bulk.name}`, { count: bulk.ids.length })}
            checked={chosen.size > 0 && bulk.ids.every((id) => chosen.has(id))}
            onChange={({ target }) =>
              setChosen(new Set(target.checked ? bulk.ids : []))
            }
          />
          <OutcomeField name="outcome" defaultValue="false_alarm" required />
          <Submit action={close} disabled={chosen.size === 0}>
            {t("source.confirm", { count: chosen.size })}
          </Submit>
        </div>
        <ul className="choices">
          {rows.map((row) => (
            <CaseChoice
              key={row.id}
              row={row}
              type="checkbox"
              checked={chosen.has(row.id)}
              onChange={toggle}
            />
          ))}
        </ul>
      </form>
    </Dialog>
  );
}
