// Synthesises the man-overboard alarm, and a second of silence: node scripts/alarm-sound.js
import { writeFile } from "node:fs/promises";
import { ALARM_MS } from "#core/mob/voice.js";

const FOLDER = new URL("../mobile/src/assets/sounds/", import.meta.url);
const RATE = 16_000;
// Three long blasts are the letter O, the signal for a man overboard.
const BLASTS = 3;
const BLAST_S = ALARM_MS / 1000 / BLASTS;
const SOUNDING_S = BLAST_S * 0.8;
// Each blast warbles where a phone's speaker and the ear are both at their best.
const TONES_HZ = [1760, 2200];
const TONE_S = 0.125;
const FADE_S = 0.01;

function sampleAt(seconds) {
  const inBlast = seconds % BLAST_S;
  const fade = Math.min(inBlast, SOUNDING_S - inBlast) / FADE_S;
  const hertz = TONES_HZ[Math.floor(inBlast / TONE_S) % TONES_HZ.length];
  const phase = 2 * Math.PI * hertz * inBlast;
  const wave = Math.sin(phase) + Math.sin(3 * phase) / 3;
  return wave * Math.max(0, Math.min(1, fade));
}

/** A mono, 8-bit PCM WAV file. */
function wav(samples) {
  const header = Buffer.alloc(44);
  header.write("RIFF", 0);
  header.writeUInt32LE(36 + samples.length, 4);
  header.write("WAVEfmt ", 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channels
  header.writeUInt32LE(RATE, 24);
  header.writeUInt32LE(RATE, 28); // bytes a second
  header.writeUInt16LE(1, 32); // bytes a sample
  header.writeUInt16LE(8, 34); // bits a sample
  header.write("data", 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

const samples = Uint8Array.from(
  { length: (RATE * ALARM_MS) / 1000 },
  (_, index) => Math.round(128 + 127 * sampleAt(index / RATE)),
);
await writeFile(new URL("alarm.wav", FOLDER), wav(samples));
await writeFile(
  new URL("silence.wav", FOLDER),
  wav(new Uint8Array(RATE).fill(128)),
);
