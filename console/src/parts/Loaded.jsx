import { useTranslation } from "react-i18next";

import { Button } from "./Button.jsx";
import { ErrorNotice } from "./Notice.jsx";

/** Renders `children(data)` once a query has data, and says so while it loads or when it fails. */
export function Loaded({ query, children }) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice
        error={query.error}
        action={
          query.error?.status !== 404 && (
            <Button onClick={() => query.refetch()}>{t("retry")}</Button>
          )
        }
      />
      {query.isPending && (
        <p className="empty" role="status">
          {t("loading")}
        </p>
      )}
      {query.data !== undefined && children(query.data)}
    </>
  );
}

/** Fetches the next page of a `useList`, if it has one. */
export function MoreButton({ list }) {
  const { t } = useTranslation();
  return (
    list.hasNextPage && (
      <div className="more">
        <Button
          busy={list.isFetchingNextPage}
          onClick={() => list.fetchNextPage()}
        >
          {t("more")}
        </Button>
      </div>
    )
  );
}
