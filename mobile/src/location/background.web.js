// A browser gives no positions to a hidden page.
export const onBackgroundReading = () => {};
export const startBackgroundTracking = async () => false;
export const stopBackgroundTracking = async () => true;
