import { useEffect } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { create } from "zustand";

import Screen from "~/containers/Screen";

const useScenes = create(() => null);
const download = async () =>
  useScenes.setState(await import("./secondary"), true);

/** Fetches the scenes ahead of their use, so that they open offline too. */
export const prefetchScenes = () => download().catch(() => {});

function Downloading() {
  const { showBoundary } = useErrorBoundary();
  useEffect(() => void download().catch(showBoundary), [showBoundary]);
  return <Screen />;
}

const components = {};

export const secondaryScene = (name) =>
  (components[name] ??= function Secondary(props) {
    const Scene = useScenes()?.[name] ?? Downloading;
    return <Scene {...props} />;
  });
