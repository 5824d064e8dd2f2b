// Synthesises the bell that ends the stillness timer: node scripts/make-chime.mjs
import { writeFileSync } from 'node:fs';

const RATE = 22_050;
const SECONDS = 2.5;
const ATTACK_SECONDS = 0.015;
const RELEASE_SECONDS = 0.8;
const PEAK = 0.5;

// D5 is high enough for a phone's speaker. The overtones are a bowl's, and die away sooner;
// the slightly sharp twin of the fundamental gives a slow shimmer.
const PITCH = 587.33;
const PARTIALS = [
  { ratio: 1, level: 1, decaySeconds: 0.85 },
  { ratio: 1.004, level: 0.25, decaySeconds: 0.95 },
  { ratio: 2, level: 0.16, decaySeconds: 0.5 },
  { ratio: 2.76, level: 0.14, decaySeconds: 0.35 },
  { ratio: 5.4, level: 0.03, decaySeconds: 0.14 },
];

const ease = (fraction) => (1 - Math.cos(Math.PI * Math.min(fraction, 1))) / 2;

function bellAt(time) {
  const ring = PARTIALS.reduce(
    (sum, { ratio, level, decaySeconds }) =>
      sum + level * Math.exp(-time / decaySeconds) * Math.sin(2 * Math.PI * PITCH * ratio * time),
    0,
  );
  // Starting and ending at silence keeps the speaker from clicking.
  return ring * ease(time / ATTACK_SECONDS) * ease((SECONDS - time) / RELEASE_SECONDS);
}

function monoWav(samples) {
  const wav = Buffer.alloc(44 + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // channels
  wav.writeUInt32LE(RATE, 24);
  wav.writeUInt32LE(RATE * 2, 28); // bytes a second
  wav.writeUInt16LE(2, 32); // bytes a sample
  wav.writeUInt16LE(16, 34); // bits a sample
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(Math.round(sample * 32_767), 44 + index * 2));
  return wav;
}

const bell = Array.from({ length: RATE * SECONDS }, (_, index) => bellAt(index / RATE));
const loudest = bell.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
writeFileSync(
  new URL('../client/assets/chime.wav', import.meta.url),
  monoWav(bell.map((sample) => (sample * PEAK) / loudest)),
);
