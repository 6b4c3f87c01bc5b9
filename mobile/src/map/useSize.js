import { useCallback, useState } from "react";

/** A view's `{ width, height }`, null until it has one, and the `onLayout` that measures it. */
export function useSize() {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    // A screen hidden behind another measures nothing.
    if (width > 0 && height > 0) setSize({ width, height });
  }, []);
  return [size, onLayout];
}
