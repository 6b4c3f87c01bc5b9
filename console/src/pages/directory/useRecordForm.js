import { useEffect, useRef, useState } from "react";
import { get, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useLocation } from "wouter";

import { useDraftKey } from "../../api/index.js";
import { checkedBy } from "../../parts/index.js";

const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);
const differing = (a, b) =>
  Object.keys(a).filter((field) => !same(a[field], b[field]));

const isRecord = (value) => value?.constructor === Object;

/** Their changes and mine, part by part: each language, each weekday. Where both changed one, mine. */
function joined(base, mine, theirs) {
  if (same(base, mine)) return theirs;
  if (![base, mine, theirs].every(isRecord)) return mine;
  return Object.fromEntries(
    Object.keys(mine).map((part) => [
      part,
      joined(base[part], mine[part], theirs[part]),
    ]),
  );
}

// What was typed and not saved, by record: an operator may leave at any moment to answer a request.
const drafts = new Map();

/**
 * A form on a record that others may edit too. `latest` is the record as the server has it now,
 * `toValues(record)` gives the form's values, and `check(values)` core's problems.
 *
 * `theirs` lists the fields that someone else has changed since the form was opened, and
 * `takeTheirs()` brings in those that were not edited here. Until then `revision` is the old one,
 * so the server refuses the save. `leave(path)` drops the draft and goes there.
 */
export function useRecordForm({ subject, latest, toValues, check }) {
  const key = useDraftKey(subject);
  const [, navigate] = useLocation();
  const { language } = useTranslation().i18n;
  const [draft] = useState(() => drafts.get(key));
  const [base, setBase] = useState(draft?.base ?? latest);
  const form = useForm({
    mode: "onTouched",
    defaultValues: draft?.values ?? toValues(base),
    resolver: checkedBy(check),
  });
  const values = useWatch({ control: form.control });
  const dirty = differing(toValues(base), values).length > 0;

  const shown = useRef(false);
  useEffect(() => {
    shown.current = true;
    return () => void (shown.current = false);
  }, []);

  useEffect(() => {
    if (!dirty) return void drafts.delete(key);
    drafts.set(key, { base, values });
    const warn = (event) => event.preventDefault();
    addEventListener("beforeunload", warn);
    return () => removeEventListener("beforeunload", warn);
  }, [base, dirty, key, values]);

  const { errors } = form.formState;
  const errorOf = (field) => get(errors, field)?.message?.[language];
  return {
    form,
    values,
    dirty,
    errorOf,
    restored: Boolean(draft),
    revision: base.revision,
    field: (name, options) => ({
      ...form.register(name, options),
      error: errorOf(name),
    }),
    theirs: differing(toValues(base), toValues(latest)),
    takeTheirs() {
      form.reset(joined(toValues(base), values, toValues(latest)));
      setBase(latest);
    },
    leave(path) {
      drafts.delete(key);
      // A slow save must not pull the operator off the request that they went to.
      if (shown.current) navigate(path);
    },
  };
}
