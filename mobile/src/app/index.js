import { StatusBar } from "expo-status-bar";
import { KeyboardAvoidingView, Platform, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import MobButton from "~/containers/MobButton";
import OutgoingFailure from "~/containers/OutgoingFailure";
import Toast from "~/containers/Toast";
import RootStack from "~/navigation/RootStack";
import { useAppTheme } from "~/theme";

import Providers from "./Providers";

function Frame() {
  const { name } = useAppTheme();
  return (
    <KeyboardAvoidingView
      behavior={Platform.OS === "web" ? undefined : "padding"}
      style={styles.fill}
    >
      {/* The system draws the status bar in white, which night vision cannot afford. */}
      <StatusBar style="light" hidden={name === "night"} />
      <View style={styles.fill}>
        <Portal.Host>
          <RootStack />
          <OutgoingFailure />
        </Portal.Host>
        <Toast />
        <MobButton />
      </View>
    </KeyboardAvoidingView>
  );
}

export default function App() {
  return (
    <Providers>
      <Frame />
    </Providers>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
