// A phone has the whole app on board, and its store updates it.
export async function keepOfflineCopy() {}
export async function takeNewVersion() {}
