import { resolve } from 'node:path';
import { createPoseMapper } from '@/domain/hand/poseMapper';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { loadNodeModels } from '@/dev/litert/nodeModels';
import { landmarksInFile, trackVideo } from './trackVideo';
import { openVideo } from './video';

async function printTrack(file: string): Promise<void> {
  const video = openVideo(file);
  const runModel = await loadNodeModels();
  const mapper = createPoseMapper(DEFAULT_SETTINGS.smoothing);
  for await (const sighting of trackVideo(video, runModel, DEFAULT_SETTINGS.handedness)) {
    const { pose, isResting } = mapper.step(sighting);
    const line = {
      landmarks: landmarksInFile(sighting, video)?.map(({ x, y }) => [x, y]) ?? null,
      pose: { x: pose.x, y: pose.y, angles: pose.angles, headTurned: pose.headTurned },
      resting: isResting,
    };
    console.log(JSON.stringify(line));
  }
}

const files = process.argv.slice(2);
if (files.length !== 1) {
  console.error('Usage: npm run --silent track -- FILE');
  process.exit(2);
}

// A reader such as `head` may close the pipe once it has seen enough.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit(0);
});

// npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
printTrack(resolve(process.env.INIT_CWD ?? '.', files[0])).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
