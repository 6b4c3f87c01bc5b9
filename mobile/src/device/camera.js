import { Camera } from "expo-camera";

export { CameraView } from "expo-camera";

/** Whether the app may use the camera, after asking if the system still lets it ask. */
export const askForCamera = async () =>
  (await Camera.requestCameraPermissionsAsync()).granted;
