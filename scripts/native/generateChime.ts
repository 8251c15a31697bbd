// Synthesizes src/assets/sounds/chime.wav: two rising bell tones, 16-bit mono.
import { writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'src/assets/sounds/chime.wav';
const SAMPLE_RATE_HZ = 22_050;
const DURATION_SECONDS = 1.2;
const ATTACK_SECONDS = 0.005;
const RELEASE_SECONDS = 0.2;
const DECAY_PER_SECOND = 4;
const PEAK_AMPLITUDE = 0.8 * 0x7fff;
const TONES = [
  { frequencyHz: 880, startSeconds: 0 },
  { frequencyHz: 1318.5, startSeconds: 0.16 },
];
const HARMONIC_GAINS = [1, 0.3, 0.1];

const sampleTone = (frequencyHz: number, seconds: number) => {
  if (seconds < 0) {
    return 0;
  }
  const attack = Math.min(1, seconds / ATTACK_SECONDS);
  return HARMONIC_GAINS.reduce((sum, gain, index) => {
    const harmonic = index + 1;
    const decay = Math.exp(-DECAY_PER_SECOND * harmonic * seconds);
    const wave = Math.sin(2 * Math.PI * frequencyHz * harmonic * seconds);
    return sum + gain * attack * decay * wave;
  }, 0);
};

const sampleChime = (seconds: number) => {
  const release = Math.min(1, (DURATION_SECONDS - seconds) / RELEASE_SECONDS);
  return TONES.reduce(
    (sum, { frequencyHz, startSeconds }) =>
      sum + release * sampleTone(frequencyHz, seconds - startSeconds),
    0,
  );
};

const encodeWav = (samples: number[]) => {
  const headerBytes = 44;
  const wav = Buffer.alloc(headerBytes + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per frame
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  const gain = PEAK_AMPLITUDE / Math.max(...samples.map(Math.abs));
  samples.forEach((sample, index) =>
    wav.writeInt16LE(Math.round(sample * gain), headerBytes + index * 2),
  );
  return wav;
};

const samples = Array.from(
  { length: SAMPLE_RATE_HZ * DURATION_SECONDS },
  (_, index) => sampleChime(index / SAMPLE_RATE_HZ),
);
writeFileSync(OUTPUT_PATH, encodeWav(samples));
