/** The screen stays on while any tag is held. */
export const heldTags = new Set();

export const reset = () => heldTags.clear();

export async function activateKeepAwakeAsync(tag) {
  heldTags.add(tag);
}

export async function deactivateKeepAwake(tag) {
  heldTags.delete(tag);
}
