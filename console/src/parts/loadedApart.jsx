import { useTranslation } from "react-i18next";
import { create } from "zustand";

import { reportError } from "../reportError.js";
import { Button } from "./Button.jsx";
import { Notice } from "./Notice.jsx";

function NotLoaded() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="error"
      action={<Button onClick={() => location.reload()}>{t("reload")}</Button>}
    >
      {t("notLoaded")}
    </Notice>
  );
}

/**
 * The component `name` of an `import()`, for code that the queue should not wait for. It is fetched
 * at the start all the same: later the link may be down, or an upgrade may have replaced the file.
 * React's `lazy` would pause at its first use even so, and a dialog would miss the keys typed meanwhile.
 */
export function loadedApart(loading, name) {
  const useLoaded = create(() => ({ Component: null }));
  loading.then(
    (module) => useLoaded.setState({ Component: module[name] }),
    (error) => {
      reportError(`loading ${name}`, error);
      useLoaded.setState({ Component: NotLoaded });
    },
  );
  return function LoadedApart(props) {
    const { Component } = useLoaded();
    return Component && <Component {...props} />;
  };
}
