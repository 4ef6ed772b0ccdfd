import { BACKDROP_SIZE } from '@/protocol/backdrops';
import sharp from 'sharp';
import { seededRandom } from './seededRandom';

const { width: WIDTH, height: HEIGHT } = BACKDROP_SIZE;
const INKS = ['#1B2A30', '#1F4A44', '#2B2F5C', '#5A2318'];
const RIDGE_COUNT = 4;

function ridge(depth: number, random: () => number): string {
  const waves = [170, 71, 33, 13, 6].map((length) => ({ length, phase: random() * 100 }));
  const foot = HEIGHT * (0.66 + depth * 0.15);
  const points = Array.from({ length: WIDTH / 3 + 1 }, (_, step) => {
    const x = step * 3;
    const rises = waves.map(
      ({ length, phase }) => length * (1 - Math.abs(Math.sin(x / length + phase))),
    );
    return `${x} ${foot - rises.reduce((sum, rise) => sum + rise) * (1 - depth * 0.13)}`;
  });
  const outline = `M0 ${foot + 40} L${points.join(' ')} ${WIDTH} ${foot + 40}Z`;
  return `<path d="${outline}" fill="url(#mist)" opacity="${(depth + 1.5) / (RIDGE_COUNT + 0.5)}"/>`;
}

/** Misty hills under a red sun, as a JPEG. Each seed gives other hills. */
export function sampleBackdrop(seed: number): Promise<Buffer> {
  const random = seededRandom(seed);
  const ink = INKS[seed % INKS.length];
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="mist" x2="0" y2="1">
      <stop offset="0.2" stop-color="${ink}"/><stop offset="1" stop-color="${ink}" stop-opacity="0"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="#F4EEDF"/>
    <circle cx="${WIDTH * (0.1 + 0.8 * random())}" cy="${60 + 40 * random()}" r="34" fill="#C8402A"/>
    ${Array.from({ length: RIDGE_COUNT }, (_, depth) => ridge(depth, random)).join('')}
  </svg>`;
  return sharp(Buffer.from(drawing)).jpeg({ quality: 85 }).toBuffer();
}
