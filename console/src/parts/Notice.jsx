import { useTranslation } from "react-i18next";

import { Icon } from "./Button.jsx";

/** A message in a page. `tone` is "info", "success", "warning", "attention", "error" or "emergency". */
export const Notice = ({ tone = "info", action, children, ...rest }) => (
  <div
    className="notice"
    data-tone={tone}
    role={tone === "error" ? "alert" : "status"}
    {...rest}
  >
    <div>{children}</div>
    {action}
  </div>
);

/** A strip across the whole console, for what cannot wait. */
export const Banner = ({ tone, icon, action, children, ...rest }) => (
  <div className="banner" data-tone={tone} role="alert" {...rest}>
    <Icon path={icon} />
    <p>{children}</p>
    {action}
  </div>
);

/**
 * Explains a failed call, or nothing without one. The wording is that of `errors.<code>`
 * in the namespace `ns`, else the shell's for the status, else the server's own.
 */
export function ErrorNotice({ error, ns, action }) {
  const { t } = useTranslation(ns);
  if (!error) return null;
  const status = error.status >= 500 ? 500 : error.status;
  return (
    <Notice tone="error" action={action}>
      {t([`errors.${error.code}`, `errors.${status}`, "errors.other"], {
        replace: { ...error.body, message: error.message },
      })}
    </Notice>
  );
}

/** What an empty list says. */
export const Empty = ({ icon, title, children }) => (
  <div className="empty">
    {icon && <Icon path={icon} />}
    <strong>{title}</strong>
    {children}
  </div>
);
