// Synthesises the offer chime: a rising arpeggio of bell tones that decays before it loops.
import { writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'assets/sounds/offer.wav';
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const DURATION_SECONDS = 2;
const NOTE_INTERVAL_SECONDS = 0.15;
const ATTACK_SECONDS = 0.005;
const DECAY_PER_SECOND = 5;
const PEAK_AMPLITUDE = 0.9 * 2 ** 15;
// G5, C6, E6, G6: high enough for a phone's speaker to carry over traffic.
const NOTE_FREQUENCIES_HZ = [784, 1046.5, 1318.5, 1568];

function calculateTone(frequencyHz: number, seconds: number): number {
  if (seconds < 0) return 0;
  const phase = 2 * Math.PI * frequencyHz * seconds;
  const envelope = Math.min(seconds / ATTACK_SECONDS, 1) * Math.exp(-DECAY_PER_SECOND * seconds);
  return envelope * (Math.sin(phase) + 0.35 * Math.sin(2 * phase));
}

function calculateSample(seconds: number): number {
  return NOTE_FREQUENCIES_HZ.reduce(
    (sum, frequencyHz, index) =>
      sum + calculateTone(frequencyHz, seconds - index * NOTE_INTERVAL_SECONDS),
    0,
  );
}

/** The header of a mono, 16-bit PCM file. */
function buildWavHeader(dataByteCount: number): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

const samples = Array.from({ length: SAMPLE_RATE_HZ * DURATION_SECONDS }, (_, index) =>
  calculateSample(index / SAMPLE_RATE_HZ),
);
const gain = PEAK_AMPLITUDE / Math.max(...samples.map(Math.abs));
const data = Buffer.from(Int16Array.from(samples, (sample) => Math.round(sample * gain)).buffer);
writeFileSync(OUTPUT_PATH, Buffer.concat([buildWavHeader(data.length), data]));
