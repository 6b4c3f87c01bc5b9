import { useCallback } from "react";

import { callDesk } from "~/stores/caseActions";

import useGoTo from "./useGoTo";

/** Calls the desk, on its main number unless given another, and leaves the case behind the dialer. */
export default function useCallDesk() {
  const goTo = useGoTo();
  return useCallback(
    (number) => goTo("Case", { id: callDesk(number) }),
    [goTo],
  );
}
