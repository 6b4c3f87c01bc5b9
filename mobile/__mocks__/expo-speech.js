// Follows SpeechModule.kt and SpeechModule.swift: a sentence is queued behind those before it.
const MS_PER_CHARACTER = 60;

let utterances = [];
let timer;

/** What a test can hear: `spoken` is every `{ text, language }`, `queue` those not yet over. */
export const voice = {
  spoken: [],
  get queue() {
    return utterances.map(({ text }) => text);
  },
};

export function reset() {
  voice.spoken = [];
  utterances = [];
}

function startFirst() {
  const { text, onStart, onDone } = utterances[0];
  onStart?.();
  timer = setTimeout(() => {
    utterances.shift();
    if (utterances.length > 0) startFirst();
    onDone?.();
  }, text.length * MS_PER_CHARACTER);
}

export function speak(text, options = {}) {
  voice.spoken.push({ text, language: options.language });
  if (utterances.push({ text, ...options }) === 1) startFirst();
}

export async function stop() {
  clearTimeout(timer);
  const stopped = utterances.splice(0);
  await null;
  stopped.forEach(({ onStopped }) => onStopped?.());
}
