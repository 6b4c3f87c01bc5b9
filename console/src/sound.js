import { useEffect } from "react";
import { create } from "zustand";

// Each tone is [start in seconds, length in seconds, hertz]. The two must not sound alike.
const ALARMS = {
  unseen: {
    period: 3,
    tones: [
      [0, 0.2, 784],
      [0.22, 0.2, 988],
      [0.44, 0.45, 1319],
    ],
  },
  // It starts with silence, so that a server's quick restart disturbs nobody.
  cutOff: {
    period: 5,
    tones: [
      [3.8, 0.5, 440],
      [4.35, 0.6, 311],
    ],
  },
};

const audio = new AudioContext();

/** Whether the browser is holding back sound until the next click or key. */
export const useSoundBlocked = create(() => false);

const noteState = () => useSoundBlocked.setState(audio.state !== "running");
audio.addEventListener("statechange", noteState);
// A context that is allowed to play still takes a moment to start.
setTimeout(noteState, 1000);
for (const gesture of ["click", "keydown"]) {
  addEventListener(gesture, () => audio.resume(), { capture: true });
}

function synthesise({ period, tones }) {
  const rate = audio.sampleRate;
  const buffer = audio.createBuffer(1, period * rate, rate);
  const samples = buffer.getChannelData(0);
  for (const [start, length, hertz] of tones) {
    const first = Math.round(start * rate);
    for (let i = 0; i < length * rate; i++) {
      const time = i / rate;
      const swell = Math.min(1, time / 0.01, (length - time) / 0.08);
      samples[first + i] = 0.5 * swell * Math.sin(2 * Math.PI * hertz * time);
    }
  }
  return buffer;
}

/** Repeats an alarm while `active`. It loops in the audio thread, as hidden tabs slow timers. */
export function useAlarm(name, active) {
  useEffect(() => {
    if (!active) return undefined;
    const source = new AudioBufferSourceNode(audio, {
      buffer: synthesise(ALARMS[name]),
      loop: true,
    });
    source.connect(audio.destination);
    source.start();
    return () => source.stop();
  }, [name, active]);
}
