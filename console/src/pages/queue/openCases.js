// Every open case. The list is loaded whole, then kept current by the rows that the socket brings.
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { create } from "zustand";

import { api } from "../../api/index.js";
import { CASES } from "./paths.js";

const PAGE_SIZE = 200;
// A net under the socket, for an event that died with the server that should have sent it.
const RELOAD_MS = 30_000;
// In a rush, changes are drawn together.
const SHOWN_EVERY_MS = 100;

/** Under this key, which `refresh` takes like a path, the list is loaded again. */
export const OPEN_CASES = "/open-cases";

/** `cases` are the open ones in the server's order. `byId` also has those that have just closed. */
export const useOpenCases = create(() => ({ cases: [], byId: new Map() }));

let rows = new Map();
// For each load under way, the ids that events have changed since it began.
const loads = new Set();
let shownAt = 0;
let timer = null;

const inQueueOrder = (a, b) =>
  (a.order === b.order ? a.id < b.id : a.order < b.order) ? -1 : 1;

function show() {
  clearTimeout(timer);
  timer = null;
  shownAt = performance.now();
  useOpenCases.setState({
    cases: [...rows.values()].filter((row) => !row.closedAt).sort(inQueueOrder),
    byId: new Map(rows),
  });
}

function showSoon() {
  timer ??= setTimeout(show, shownAt + SHOWN_EVERY_MS - performance.now());
}

/** Takes a case as the server now has it, unless a later version is already here. */
export function takeRow(row) {
  if (rows.get(row.id)?.version >= row.version) return;
  rows.set(row.id, row);
  for (const changed of loads) changed.add(row.id);
  showSoon();
}

/** Forgets a case that has become part of another. */
export function dropRow(id) {
  rows.delete(id);
  for (const changed of loads) changed.add(id);
  show();
}

async function fetchAll() {
  const listed = [];
  let cursor = null;
  do {
    const page = await api("GET", CASES, {
      query: { view: "open", limit: PAGE_SIZE, cursor },
    });
    listed.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return listed;
}

/** The list replaces what is here, as a restored server's versions go back. Only later events outrank it. */
async function load({ signal }) {
  const changed = new Set();
  loads.add(changed);
  const listed = await fetchAll().finally(() => loads.delete(changed));
  signal.throwIfAborted();

  const fresh = new Map();
  for (const row of listed) {
    const known = rows.get(row.id);
    // The same object spares its row a redraw.
    const isSame = known?.version === row.version && known.order === row.order;
    fresh.set(row.id, isSame ? known : row);
  }
  for (const id of changed) {
    const heard = rows.get(id);
    if (!heard) fresh.delete(id);
    else if (!(fresh.get(id)?.version > heard.version)) fresh.set(id, heard);
  }
  rows = fresh;
  show();
  return true;
}

/** How the loading of the list is going, as a query. */
export const useOpenCasesQuery = (options) =>
  useQuery({
    queryKey: [OPEN_CASES],
    queryFn: load,
    staleTime: Infinity,
    ...options,
  });

function forgetAll() {
  rows = new Map();
  show();
}

/** Keeps the list loaded for as long as its one caller is mounted, and returns its query. */
export function useKeptOpenCases() {
  useEffect(() => forgetAll, []);
  return useOpenCasesQuery({
    refetchInterval: RELOAD_MS,
    refetchIntervalInBackground: true,
  });
}
