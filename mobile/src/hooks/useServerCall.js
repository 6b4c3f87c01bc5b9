import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { reportFailure } from "~/network/customers";

/** `run(call)` answers whether the call succeeded; `busy` and `failure`, in words, describe the latest. */
export default function useServerCall() {
  const { t } = useTranslation("customers", { keyPrefix: "failure" });
  const [{ busy, error }, setState] = useState({ busy: false });
  const running = useRef(false);

  async function run(call) {
    // A busy button is disabled, but the keyboard's Enter is not.
    if (running.current) return false;
    running.current = true;
    setState({ busy: true });
    try {
      await call();
      setState({ busy: false });
      return true;
    } catch (failed) {
      reportFailure("acting on an account or a claim", failed);
      setState({ busy: false, error: failed });
      return false;
    } finally {
      running.current = false;
    }
  }

  const cause = error?.status === 429 ? "tooMany" : String(error?.code);
  return { run, busy, failure: error && t([cause, "server"]) };
}
