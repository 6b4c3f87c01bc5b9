import { BatteryState, getPowerStateAsync } from "expo-battery";

import reportError from "./reportError";

/**
 * `{ level, charging }`, with the level from 0 to 1, or null where the phone does not say.
 * Ask each time: Android's battery events stop in the background, and report only "low" and "okay".
 */
export async function readBattery() {
  try {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    if (batteryLevel < 0) return null;
    return {
      level: Math.round(batteryLevel * 100) / 100,
      charging: [BatteryState.CHARGING, BatteryState.FULL].includes(
        batteryState,
      ),
    };
  } catch (error) {
    reportError("reading the battery", error);
    return null;
  }
}
