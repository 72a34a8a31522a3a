// Synthesises the reminder sounds as short 16-bit mono WAV files, which both systems accept.
import { writeFileSync } from "node:fs";

const RATE = 22_050;
const PEAK = 0.8 * 0x7fff;
const ATTACK_SECONDS = 0.005;

type Overtone = [startSeconds: number, hertz: number, loudness: number, decayPerSecond: number];

const SOUNDS: Record<string, { seconds: number; overtones: Overtone[] }> = {
  // Three rising notes of a major chord.
  chime: {
    seconds: 1.3,
    overtones: [
      [0, 1047, 1, 5],
      [0.14, 1319, 1, 5],
      [0.28, 1568, 1, 4],
    ],
  },
  // One strike, with the uneven overtones of a bell.
  bell: {
    seconds: 1.8,
    overtones: [
      [0, 440, 0.5, 1.8],
      [0, 880, 1, 2.2],
      [0, 1056, 0.6, 3],
      [0, 1760, 0.5, 4],
      [0, 2376, 0.3, 6],
    ],
  },
};

function synthesise(seconds: number, overtones: Overtone[]): Int16Array {
  const wave = Array.from({ length: Math.round(seconds * RATE) }, (_, index) => {
    const time = index / RATE;
    const sum = overtones.reduce((total, [start, hertz, loudness, decay]) => {
      const age = Math.max(0, time - start);
      const envelope = Math.min(1, age / ATTACK_SECONDS) * Math.exp(-decay * age);
      return total + loudness * envelope * Math.sin(2 * Math.PI * hertz * age);
    }, 0);
    return sum * (1 - time / seconds);
  });
  const loudest = wave.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return Int16Array.from(wave, (sample) => (sample / loudest) * PEAK);
}

function toWav(samples: Int16Array): Buffer {
  const header = Buffer.from("RIFF....WAVEfmt ....................data....");
  header.writeUInt32LE(header.length - 8 + samples.byteLength, 4);
  header.writeUInt32LE(16, 16); // length of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channels
  header.writeUInt32LE(RATE, 24);
  header.writeUInt32LE(RATE * 2, 28); // bytes a second
  header.writeUInt16LE(2, 32); // bytes a sample
  header.writeUInt16LE(16, 34); // bits a sample
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, new Uint8Array(samples.buffer)]);
}

for (const [name, { seconds, overtones }] of Object.entries(SOUNDS)) {
  writeFileSync(`assets/sounds/${name}.wav`, toWav(synthesise(seconds, overtones)));
}
