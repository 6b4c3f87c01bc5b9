import { Platform } from "react-native";

// Android never learns what the user did in the composer.
const answer = async () => ({
  result: Platform.OS === "android" ? "unknown" : "sent",
});

export const sendSMSAsync = jest.fn(answer);

export const reset = () => sendSMSAsync.mockReset().mockImplementation(answer);
