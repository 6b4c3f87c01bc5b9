/** What a test can hear: `spoken` is every `{ text, language }`, `queue` those not yet stopped. */
export const voice = { spoken: [], queue: [] };

export const reset = () => Object.assign(voice, { spoken: [], queue: [] });

// Both platforms queue a sentence behind those before it.
export function speak(text, { language } = {}) {
  voice.spoken.push({ text, language });
  voice.queue.push(text);
}

export async function stop() {
  voice.queue = [];
}
