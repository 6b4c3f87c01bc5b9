import { mdiLogout } from "@mdi/js";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { Link, Redirect, Route, Switch, useLocation } from "wouter";

import { api } from "../api/client.js";
import { useConnection } from "../api/live.js";
import { endSession, useSession } from "../api/session.js";
import { Button, Icon, Notice } from "../parts/index.js";
import { reportError } from "../reportError.js";
import { Header } from "./Header.jsx";
import { pages, subjects } from "./subjects.js";
import { useLiveUpdates } from "./useLiveUpdates.js";
import { CutOffWarning, SoundWarning } from "./Warnings.jsx";

function signOut() {
  // A shared computer must forget the token even when the server is out of reach.
  api("POST", "/auth/sign-out").catch((error) =>
    reportError("signing out", error),
  );
  endSession();
}

function Navigation() {
  const { t } = useTranslation();
  const [location] = useLocation();
  return (
    <nav className="navigation" aria-label={t("navigation")}>
      {pages.map(({ path, title, icon }) => (
        <Link
          key={path}
          href={path}
          title={t(title)}
          data-testid={`go-${path.slice(1)}`}
          aria-current={
            `${location}/`.startsWith(`${path}/`) ? "page" : undefined
          }
        >
          <Icon path={icon} />
          <span>{t(title)}</span>
        </Link>
      ))}
    </nav>
  );
}

function Crashed({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <div className="page">
      <Notice
        tone="error"
        action={<Button onClick={resetErrorBoundary}>{t("retry")}</Button>}
      >
        {t("crashed")}
      </Notice>
    </div>
  );
}

/** The signed-in console. Its alarms sit outside the pages, so that no page can silence them. */
export function Desk({ token }) {
  const { t } = useTranslation();
  const [location] = useLocation();
  const email = useSession((session) => session.email);
  const connection = useConnection();
  useLiveUpdates(token);

  return (
    <div className="shell">
      <Header
        alarms={subjects.map(
          ({ name, Watcher }) => Watcher && <Watcher key={name} />,
        )}
      >
        <span
          className="connection"
          data-state={connection}
          data-testid="connection"
        >
          {t(`connection.${connection}`)}
        </span>
        <span className="header-operator">{email}</span>
        <Button
          variant="quiet"
          icon={mdiLogout}
          label={t("signOut")}
          onClick={signOut}
        />
      </Header>
      <section className="banners" aria-label={t("warnings")}>
        {connection === "lost" && <CutOffWarning cause="lost" />}
        <SoundWarning />
      </section>
      <Navigation />
      <main id="main" tabIndex={-1}>
        <ErrorBoundary FallbackComponent={Crashed} resetKeys={[location]}>
          <Switch>
            {pages.map(({ path, Component }) => (
              <Route key={path} path={`${path}/:id?`}>
                {({ id }) => <Component id={id} />}
              </Route>
            ))}
            <Redirect to={pages[0].path} replace />
          </Switch>
        </ErrorBoundary>
      </main>
    </div>
  );
}
