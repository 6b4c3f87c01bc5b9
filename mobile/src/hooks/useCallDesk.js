import { useCallback } from "react";

import { callDesk } from "~/stores/deskCall";

import useGoTo from "./useGoTo";

/** Calls the desk, on its main number unless given another, and leaves the call card behind the dialer. */
export default function useCallDesk() {
  const goTo = useGoTo();
  return useCallback(
    (number) => goTo("DeskCall", { id: callDesk(number) }),
    [goTo],
  );
}
