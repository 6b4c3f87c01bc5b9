/** A Material Design icon, from its path in @mdi/js. Decorative: its neighbour names it. */
export const Icon = ({ path }) => (
  <svg className="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d={path} />
  </svg>
);

/**
 * `variant` is "primary", "plain", "quiet" or "emergency". With an icon alone, `label` names it.
 * A `busy` button ignores presses but keeps the keyboard's focus.
 */
export function Button({
  variant = "plain",
  icon,
  label,
  busy,
  onClick,
  children,
  ...rest
}) {
  function press(event) {
    if (busy) event.preventDefault();
    else onClick?.(event);
  }
  return (
    <button
      type="button"
      className={`button ${variant}`}
      aria-label={label}
      title={label}
      aria-disabled={busy || undefined}
      onClick={press}
      {...rest}
    >
      {icon && <Icon path={icon} />}
      {children}
    </button>
  );
}
