import { mdiMagnify } from "@mdi/js";
import { useId, useRef } from "react";

import { Icon } from "./Button.jsx";

const TYPING_PAUSE_MS = 200;

/**
 * A labelled control with its hint and error. `as` is "input", "textarea" or "select";
 * other props, such as react-hook-form's `register()`, go to the control.
 */
export function Field({ as: Control = "input", label, hint, error, ...rest }) {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Control
        id={id}
        aria-invalid={Boolean(error)}
        aria-describedby={`${id}-help`}
        {...rest}
      />
      <div id={`${id}-help`} className="field-help">
        {hint && <p className="muted">{hint}</p>}
        {error && (
          <p className="field-error" role="alert">
            {error}
          </p>
        )}
      </div>
    </div>
  );
}

export const Checkbox = ({ label, ...rest }) => (
  <label className="checkbox">
    <input type="checkbox" {...rest} />
    {label}
  </label>
);

/** Calls `onSearch` with the text once typing pauses. */
export function SearchField({ label, onSearch, ...rest }) {
  const timer = useRef(null);
  function handleChange({ target }) {
    clearTimeout(timer.current);
    timer.current = setTimeout(onSearch, TYPING_PAUSE_MS, target.value.trim());
  }
  return (
    <div className="search">
      <Icon path={mdiMagnify} />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={100}
        onChange={handleChange}
        {...rest}
      />
    </div>
  );
}
