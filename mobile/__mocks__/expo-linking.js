import { Platform } from "react-native";

async function open(url) {
  if (Platform.OS === "ios" && /\s/.test(url))
    throw new Error(`Unable to open URL: ${url}`);
  return true;
}

export const openURL = jest.fn(open);
// Android can say no to a link that it then opens.
export const canOpenURL = jest.fn(async () => Platform.OS !== "android");

export const reset = () => openURL.mockReset().mockImplementation(open);
