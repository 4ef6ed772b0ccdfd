import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import type { Size } from '@/types/geometry';
import type { RgbImage } from '@/types/hand';

export interface Video extends Size {
  file: string;
  /** When each frame is shown. A phone's recordings are not evenly spaced. */
  timesMs: number[];
}

interface Probe {
  streams?: { width: number; height: number; side_data_list?: { rotation?: number }[] }[];
  frames?: { best_effort_timestamp_time?: string }[];
}

/** For a raw stream, whose frames carry no time. */
const ASSUMED_FRAME_MS = 1000 / 30;

// The prefix keeps a name that starts with a dash, or holds a colon, a file name.
function inputArguments(file: string): string[] {
  return ['-v', 'error', '-i', `file:${file}`];
}

function probe(file: string): Probe {
  const entries = 'stream=width,height:stream_side_data=rotation:frame=best_effort_timestamp_time';
  const { error, stdout } = spawnSync(
    'ffprobe',
    [...inputArguments(file), '-select_streams', 'V:0', '-show_entries', entries, '-of', 'json'],
    { encoding: 'utf8', maxBuffer: Infinity },
  );
  if (error) throw new Error('Reading a video needs ffmpeg and ffprobe on PATH.', { cause: error });
  return JSON.parse(stdout);
}

export function openVideo(file: string): Video {
  if (!existsSync(file)) throw new Error(`There is no file at ${file}.`);
  const { streams = [], frames = [] } = probe(file);
  if (frames.length === 0) throw new Error(`${file} holds no video that ffmpeg can read.`);

  const [{ width, height, side_data_list: sideData = [] }] = streams;
  const isOnItsSide = sideData.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  return {
    file,
    width: isOnItsSide ? height : width,
    height: isOnItsSide ? width : height,
    timesMs: frames.map(({ best_effort_timestamp_time: seconds }, index) =>
      Math.round(seconds ? Number(seconds) * 1000 : index * ASSUMED_FRAME_MS),
    ),
  };
}

/** Every frame, none dropped or repeated: put through ffmpeg's `filters`, then scaled to `size`. */
export async function* readImages(
  { file }: Video,
  filters: string[],
  size: Size,
): AsyncGenerator<RgbImage> {
  const ffmpeg = spawn('ffmpeg', [
    ...inputArguments(file),
    ...['-map', '0:V:0', '-fps_mode', 'passthrough'],
    ...['-vf', ['format=rgb24', ...filters, `scale=${size.width}:${size.height}`].join()],
    ...['-sws_flags', 'area+accurate_rnd+full_chroma_int+bitexact'],
    ...['-f', 'rawvideo', '-pix_fmt', 'rgb24', 'pipe:'],
  ]);
  const ended = Promise.all([once(ffmpeg, 'close'), text(ffmpeg.stderr)]);

  const frameBytes = size.width * size.height * 3;
  let unread = Buffer.alloc(0);
  for await (const chunk of ffmpeg.stdout) {
    unread = Buffer.concat([unread, chunk]);
    while (unread.length >= frameBytes) {
      yield { ...size, pixels: unread.subarray(0, frameBytes) };
      unread = unread.subarray(frameBytes);
    }
  }

  const [[exitCode], complaint] = await ended;
  if (exitCode !== 0) throw new Error(`ffmpeg could not read ${file}: ${complaint.trim()}`);
}
