import NetInfo from "@react-native-community/netinfo";

// The library's own probe would call Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back with whether the phone has a link, at once and on each change of link. */
export const onLinkChange = (listener) =>
  NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
