import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import type { ImageGenerator } from '@/server/backdrops/painter';

export const quickGenerator: ImageGenerator = async () => {
  await sleep(50);
  return readFile('assets/lessons/history-1.webp');
};

export const silentGenerator: ImageGenerator = () => new Promise(() => {});

async function paintAsGeneratorsDo(response: ServerResponse, body) {
  const { width, height, prompt } = body;
  const png = await sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .withExif({ IFD0: { ImageDescription: prompt } })
    .png()
    .toBuffer();
  response.setHeader('Content-Type', 'application/json');
  response.end(JSON.stringify({ images: [png.toString('base64')], parameters: body, info: '{}' }));
}

/** A local server with the txt2img API. Like the real ones, it writes the prompt into the PNG. */
export async function startTxt2ImgServer(answer = paintAsGeneratorsDo) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = await json(request);
    requests.push({ path: request.url, headers: request.headers, body });
    await answer(response, body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    close: () => server.close().closeAllConnections(),
  };
}
