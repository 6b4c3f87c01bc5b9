import { useDeferredValue, useEffect, useState } from "react";

/**
 * The press is answered with the figures and the instruction. The buttons follow in a
 * render of their own, so that they never wait for the plot and the rest of the details.
 */
export default function useStages() {
  const hasButtons = useDeferredValue(true, false);
  const [hasDetails, setHasDetails] = useState(false);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the further render is what is wanted
  useEffect(() => setHasDetails(hasButtons), [hasButtons]);
  return { hasButtons, hasDetails };
}
