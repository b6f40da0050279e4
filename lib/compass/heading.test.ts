import { getSeparation } from '../astronomy/angles';
import { computeHeading, smoothHeading } from './heading';

// World axes are east, north and up. The field is about that of Delhi, dipping downwards.
const FIELD = [0, 34, -34];
const GRAVITY_READINGS = { android: [0, 0, 1], ios: [0, 0, -1] };

function rotateVector(vector, firstAxis, secondAxis, degrees) {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  const rotated = [...vector];
  rotated[firstAxis] = vector[firstAxis] * cosine - vector[secondAxis] * sine;
  rotated[secondAxis] = vector[firstAxis] * sine + vector[secondAxis] * cosine;
  return rotated;
}

/** The phone is turned clockwise by `heading`, raised by `pitch`, then rolled about its long axis. */
function toPhoneAxes(worldVector, { heading, pitch, roll }) {
  const [x, y, z] = rotateVector(
    rotateVector(rotateVector(worldVector, 0, 1, heading), 1, 2, -pitch),
    2,
    0,
    -roll,
  );
  return { x, y, z };
}

function createSample(platform, pose, field = FIELD) {
  return {
    acceleration: toPhoneAxes(GRAVITY_READINGS[platform], pose),
    magneticField: toPhoneAxes(field, pose),
  };
}

const FLAT_NORTH = { heading: 0, pitch: 0, roll: 0 };

describe.each(['ios', 'android'])('on %s', (platform) => {
  test.each([
    [0, 0],
    [30, 0],
    [-30, 0],
    [0, 40],
    [45, -25],
    [65, 15],
    [80, 0],
    [90, 0],
  ])('every heading is recovered at pitch %d° and roll %d°', (pitch, roll) => {
    for (let heading = 0; heading < 360; heading += 7.5) {
      const reading = computeHeading(createSample(platform, { heading, pitch, roll }), platform);
      expect(getSeparation(reading.heading, heading)).toBeLessThan(1e-6);
    }
  });

  test('the field of the Earth needs no calibration', () => {
    expect(computeHeading(createSample(platform, FLAT_NORTH), platform).needsCalibration).toBe(
      false,
    );
  });

  test('a magnet nearby asks for calibration', () => {
    const sample = createSample(platform, FLAT_NORTH, [0, 150, -34]);
    expect(computeHeading(sample, platform).needsCalibration).toBe(true);
  });

  test('a zero field gives no heading', () => {
    const sample = createSample(platform, FLAT_NORTH, [0, 0, 0]);
    expect(computeHeading(sample, platform)).toEqual({ heading: null, needsCalibration: true });
  });
});

test('a flat phone with north on its left points east', () => {
  const sample = { acceleration: { x: 0, y: 0, z: 1 }, magneticField: { x: -34, y: 0, z: -34 } };
  expect(computeHeading(sample, 'android').heading).toBeCloseTo(90);
});

test('smoothing crosses north clockwise without turning back', () => {
  expect(smoothHeading(359, 3)).toBe(361);
});

test('smoothing crosses north anticlockwise without turning back', () => {
  expect(smoothHeading(1, 357)).toBe(-1);
});
