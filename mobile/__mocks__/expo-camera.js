import { __write } from "expo-image-manipulator";
import { Component } from "react";
import { View } from "react-native";

export const Camera = {
  requestCameraPermissionsAsync: jest.fn(async () => ({
    status: "granted",
    granted: true,
    canAskAgain: true,
  })),
};

// A phone held upright: the sensor's picture lies on its side.
export class CameraView extends Component {
  ready = false;

  async componentDidMount() {
    await Promise.resolve();
    this.ready = true;
    this.props.onCameraReady?.();
  }

  async takePictureAsync() {
    if (!this.ready) throw new Error("Camera is not ready yet");
    const picture = { width: 4032, height: 3024, sideways: true };
    return { ...picture, uri: __write({ ...picture, format: "jpeg" }) };
  }

  render() {
    return <View {...this.props} />;
  }
}
