import fc from 'fast-check';
import { getPhotoCrop, getSampleCrop } from './camera-crops';
import { computePalmLayout, MIDDLE_KNUCKLE_INDEX, WRIST_INDEX } from './palm-layout';

const FRAME = { width: 358, height: 300 };

const fraction = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);
const photoSide = fc.integer({ min: 300, max: 4000 });
const anyAnalysis = fc.record({
  photoSize: fc.record({ width: photoSide, height: photoSide }),
  landmarks: fc.uniqueArray(fc.tuple(fraction, fraction), {
    minLength: 21,
    maxLength: 21,
    selector: String,
  }),
});

function checkLayouts(
  assertLayout: (landmarks: number[][], layout: ReturnType<typeof computePalmLayout>) => void,
) {
  const property = fc.property(anyAnalysis, (analysis) =>
    assertLayout(analysis.landmarks, computePalmLayout(analysis, FRAME)),
  );
  fc.assert(property, { seed: 1 });
}

test('a point is drawn where the rotated photo shows it, at any aspect ratio', () => {
  checkLayouts(([[x = 0, y = 0] = []], { photoBox, rotationDegrees, projectPoint }) => {
    // Each clockwise quarter turn about the box's centre maps (dx, dy) to (-dy, dx).
    let [dx, dy] = [(x - 0.5) * photoBox.width, (y - 0.5) * photoBox.height];
    for (let degrees = 0; degrees < rotationDegrees; degrees += 90) [dx, dy] = [-dy, dx];

    expect(projectPoint([x, y])).toEqual({
      x: expect.closeTo(photoBox.left + photoBox.width / 2 + dx),
      y: expect.closeTo(photoBox.top + photoBox.height / 2 + dy),
    });
  });
});

test('the fingers point up, however the photo was taken', () => {
  checkLayouts((landmarks, { projectPoint }) => {
    const wrist = projectPoint(landmarks[WRIST_INDEX] ?? []);
    const knuckle = projectPoint(landmarks[MIDDLE_KNUCKLE_INDEX] ?? []);

    expect(wrist.y - knuckle.y).toBeGreaterThan(Math.abs(wrist.x - knuckle.x) - 1e-6);
  });
});

test('the whole hand is inside the frame', () => {
  checkLayouts((landmarks, { projectPoint }) => {
    const outsidePoints = landmarks
      .map(projectPoint)
      .filter(({ x, y }) => x < 0 || y < 0 || x > FRAME.width || y > FRAME.height);

    expect(outsidePoints).toEqual([]);
  });
});

test('a narrow photo covers the frame and keeps the wrist in view', () => {
  const landmarks = Array.from({ length: 21 }, (_, index) => [0.3 + index / 50, 0.7 - index / 32]);
  const analysis = { photoSize: { width: 740, height: 1600 }, landmarks };

  const { photoBox, projectPoint } = computePalmLayout(analysis, FRAME, { isPhotoShown: true });

  expect(photoBox).toMatchObject({ left: expect.closeTo(0), width: expect.closeTo(FRAME.width) });
  expect(projectPoint([0.3, 0.7]).y).toBeLessThan(FRAME.height);
});

describe('camera crops', () => {
  // A 1080 x 1920 picture covers this preview at 2 pixels a point, so the palm is 400 pixels wide.
  const layout = { previewSize: { width: 390, height: 960 }, guidePalmWidth: 200 };

  test('the sample is a square of 0.55 palm widths in the centre', () => {
    const { region } = getSampleCrop({ width: 1080, height: 1920 }, layout);

    expect(region).toEqual({ originX: 430, originY: 850, width: 220, height: 220 });
  });

  test('a sideways picture gets the same crop, turned', () => {
    expect(getPhotoCrop({ width: 1080, height: 1920 }, layout).region).toEqual({
      originX: 0,
      originY: 100,
      width: 1080,
      height: 1720,
    });
    expect(getPhotoCrop({ width: 1920, height: 1080 }, layout).region).toEqual({
      originX: 100,
      originY: 0,
      width: 1720,
      height: 1080,
    });
  });

  test('a full-size picture is reduced to 1,600 pixels a side', () => {
    const { region, outputWidth } = getPhotoCrop({ width: 3000, height: 4000 }, layout);

    expect((outputWidth * region.height) / region.width).toBeCloseTo(1600, -1);
  });
});
