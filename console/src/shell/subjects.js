import audit from "../pages/audit/index.js";
import customers from "../pages/customers/index.js";
import directory from "../pages/directory/index.js";
import figures from "../pages/figures/index.js";
import queue from "../pages/queue/index.js";

/**
 * The console's subjects, in the order of the navigation. Each gives its `name`, its
 * `strings`, its `pages`, which paths each `live` event makes stale, and perhaps an
 * `onEvent` that hears every event and a `Watcher` that stays mounted on every page.
 */
export const subjects = [queue, figures, customers, directory, audit];

export const pages = subjects.flatMap((subject) =>
  subject.pages.map((page) => ({
    ...page,
    title: `${subject.name}:${page.title}`,
  })),
);
