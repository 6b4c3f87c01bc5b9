export const BatteryState = {
  UNKNOWN: 0,
  UNPLUGGED: 1,
  CHARGING: 2,
  FULL: 3,
  NOT_CHARGING: 4,
};

/** The phone's battery. A level of −1 means unknown. */
export const battery = {};

// Both platforms give a 32-bit float, so 0.8 arrives as 0.800000011920929.
export const getPowerStateAsync = async () => ({
  batteryLevel: Math.fround(battery.level),
  batteryState: battery.state,
  lowPowerMode: false,
});

export const reset = () =>
  Object.assign(battery, { level: 0.8, state: BatteryState.UNPLUGGED });
reset();
