import { useEffect } from "react";

/** Calls `save` with a react-hook-form's values at each change, so that leaving the form loses nothing. */
export default function useTypedValues({ subscribe }, save) {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) => name && save({ ...values }),
      }),
    [subscribe, save],
  );
}
