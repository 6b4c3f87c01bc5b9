import { useState } from "react";
import { useTranslation } from "react-i18next";

import { failureOf } from "~/network/customers";

/** `run(call)` answers whether the call succeeded; `busy` and `failure`, in words, describe the latest. */
export default function useServerCall() {
  const { t } = useTranslation("customers", { keyPrefix: "failure" });
  const [{ busy, code }, setState] = useState({ busy: false });

  async function run(call) {
    setState({ busy: true });
    const failed = await call().then(() => null, failureOf);
    setState({ busy: false, code: failed });
    return !failed;
  }

  return { run, busy, failure: code && t([code, "server"]) };
}
