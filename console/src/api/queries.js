import {
  QueryClient,
  focusManager,
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from "@tanstack/react-query";

import { api } from "./client.js";

// Retries otherwise wait for a hidden tab to be shown, and one failed fetch would silence the alarm.
focusManager.setFocused(true);

export const queryClient = new QueryClient({
  defaultOptions: {
    // "always": an operator must see a failure at once, not an action parked until later.
    queries: {
      networkMode: "always",
      retry: (failures, { status }) =>
        failures < 2 && !(status >= 400 && status < 500),
    },
    mutations: { networkMode: "always" },
  },
});

/** Fetches again everything on screen whose path starts with one of `paths`. */
export async function refresh(paths) {
  const filter = {
    predicate: ({ queryKey }) =>
      paths.some((path) => queryKey[0].startsWith(path)),
  };
  // A first fetch still on its way may predate the change, and would otherwise be kept.
  await queryClient.cancelQueries(filter);
  await queryClient.invalidateQueries(filter);
}

/** One resource. */
export const useResource = (path, query, options) =>
  useQuery({
    queryKey: [path, query],
    queryFn: () => api("GET", path, { query }),
    ...options,
  });

/** A list paged by cursor, with the pages so far joined in `items`. */
export function useList(path, query, options) {
  const list = useInfiniteQuery({
    queryKey: [path, query, "pages"],
    queryFn: ({ pageParam }) =>
      api("GET", path, { query: { ...query, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    ...options,
  });
  return { ...list, items: list.data ?? [] };
}

/** A change. It stays pending until the paths in `refreshes` show its outcome, good or bad. */
export const useAction = (mutationFn, { refreshes = [], ...options } = {}) =>
  useMutation({
    mutationFn,
    onSettled: (_data, error) =>
      error?.status === 0
        ? undefined
        : refresh([...refreshes, "/operator/audit"]),
    ...options,
  });
