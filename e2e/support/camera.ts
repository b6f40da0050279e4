import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { copyFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { Person } from '@/lib/api/people';
import { callApi, expect } from './app';
import { API_URL, BROWSER_OPTIONS } from './environment';

type FrameName = 'palm' | 'threeLines' | 'twoLines' | 'dark' | 'blurred';

/** One for each worker process, inside the directory that Playwright clears before a run. */
const FRAME_DIRECTORY = path.resolve('test-results', `camera-${process.pid}`);
const VIDEO_PATH = path.join(FRAME_DIRECTORY, 'camera.mjpeg');

/** For `test.use`. Chromium plays `VIDEO_PATH` as its camera, and one JPEG is a valid MJPEG file. */
export const FAKE_CAMERA_OPTIONS = {
  permissions: ['camera'],
  launchOptions: {
    ...BROWSER_OPTIONS,
    args: [
      ...BROWSER_OPTIONS.args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
    ],
  },
};

function getFramePath(name: FrameName): string {
  if (!existsSync(FRAME_DIRECTORY)) {
    mkdirSync(FRAME_DIRECTORY, { recursive: true });
    execFileSync('npx', ['tsx', 'test/write-camera-frames.ts', FRAME_DIRECTORY], { cwd: 'server' });
  }
  return path.join(FRAME_DIRECTORY, `${name}.jpg`);
}

/** Takes effect when the app next opens the camera. */
export function setCameraFrame(name: FrameName) {
  copyFileSync(getFramePath(name), VIDEO_PATH);
}

/** Makes the fake device a phone's rear camera, where Chromium's default is a mirrored VGA webcam. */
export async function emulateRearCamera(page: Page) {
  await page.addInitScript(() => {
    const openCamera = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async () => {
      const stream = await openCamera({ video: { width: 1080, height: 1920 } });
      for (const track of stream.getTracks()) {
        const settings = track.getSettings();
        track.getSettings = () => ({ ...settings, facingMode: 'environment' });
      }
      return stream;
    };
  });
}

interface ScanOptions {
  person?: Person;
  photoKept?: boolean;
  frameName?: FrameName;
}

/** Scans the drawn hand through the API, and returns the scan's id. */
export async function createFinishedScan(
  page: Page,
  token: string,
  { person, photoKept = false, frameName = 'palm' }: ScanOptions,
): Promise<string> {
  const scanPath = `/scans/${randomUUID()}`;
  await callApi(page, 'PUT', scanPath, {
    token,
    data: { personId: person?.id, hand: 'left', photoKept },
  });
  const upload = await page.request.put(`${API_URL}${scanPath}/photo`, {
    data: readFileSync(getFramePath(frameName)),
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'image/jpeg' },
  });
  await expect(upload).toBeOK();
  return (await callApi(page, 'POST', `${scanPath}/analyze`, { token })).id;
}
