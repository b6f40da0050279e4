import sharp from 'sharp';

import { type HandSide, PALM_LINE_TYPES, type PalmLineType } from '../src/palm/analysis-schemas.js';
import type { Point } from '../src/palm/geometry.js';

export const DRAWN_PHOTO_SIZE = { width: 960, height: 1280 };

/** The shapes below show a left palm in drawing units; these place them in the photo. */
const DRAWING_SCALE = 1.8;
const DRAWING_OFFSET: Point = [185, 385];
export const DRAWN_PALM_WIDTH = 250 * DRAWING_SCALE;

const SKIN_TONES = {
  light: { skin: '#eec2a6', shade: '#cf9a7d', crease: '#b47a62' },
  medium: { skin: '#d9a27c', shade: '#ad7350', crease: '#84492f' },
  dark: { skin: '#a06d4b', shade: '#70452c', crease: '#4d2a18' },
};

type CubicCurve = [Point, Point, Point, Point];

// prettier-ignore
const CREASES: Record<PalmLineType, { curve: CubicCurve; width: number }> = {
  heart: { curve: [[324, 190], [262, 176], [204, 146], [168, 88]], width: 2.8 },
  head: { curve: [[94, 126], [160, 138], [216, 184], [266, 236]], width: 2.6 },
  life: { curve: [[94, 128], [176, 160], [200, 256], [178, 342]], width: 2.8 },
  fate: { curve: [[220, 326], [210, 270], [204, 200], [202, 112]], width: 2 },
  sun: { curve: [[243, 166], [245, 144], [248, 122], [251, 100]], width: 1.7 },
};

// prettier-ignore
const FINGERS: { base: Point; tip: Point; width: number }[] = [
  { base: [124, 84], tip: [92, -112], width: 56 },
  { base: [189, 76], tip: [190, -146], width: 57 },
  { base: [249, 96], tip: [280, -108], width: 53 },
  { base: [303, 138], tip: [364, -22], width: 47 },
];

const PALM_PATH = `M96 70 Q140 46 190 48 Q262 56 326 118 Q336 160 330 205 C326 270 304 330 272 378
  Q262 420 270 520 L116 520 Q124 420 114 382 C70 350 34 300 8 250 C-8 220 -30 190 -52 160
  C-70 132 -36 106 -10 128 C16 150 34 184 60 196 C84 200 92 150 96 70 Z`;
const MINOR_CREASES_PATH =
  'M124 384 Q192 372 266 386 M124 400 Q192 392 264 402 M-12 202 Q4 196 18 176 M30 270 Q58 246 66 210';

export interface DrawnHandOptions {
  hand?: HandSide;
  skinTone?: keyof typeof SKIN_TONES;
  lineTypes?: readonly PalmLineType[];
}

/** The exact centre line of a drawn crease, as fractions of the photo's width and height. */
export function getDrawnLinePoints(type: PalmLineType, hand: HandSide = 'left'): Point[] {
  const [p0, p1, p2, p3] = CREASES[type].curve;
  return Array.from({ length: 21 }, (_, index) => {
    const [t, u] = [index / 20, 1 - index / 20];
    const evaluateAxis = (axis: 0 | 1) =>
      DRAWING_OFFSET[axis] +
      DRAWING_SCALE *
        (u ** 3 * p0[axis] + 3 * u * t * (u * p1[axis] + t * p2[axis]) + t ** 3 * p3[axis]);
    const x = evaluateAxis(0) / DRAWN_PHOTO_SIZE.width;
    return [hand === 'left' ? x : 1 - x, evaluateAxis(1) / DRAWN_PHOTO_SIZE.height];
  });
}

function drawFinger({ base, tip, width }: (typeof FINGERS)[number], creaseColor?: string): string {
  const [dx, dy] = [tip[0] - base[0], tip[1] - base[1]];
  const length = Math.hypot(dx, dy);
  const [baseRadius, tipRadius] = [width / 2, width * 0.4];
  const jointsPath = [0.16, 0.48, 0.52, 0.79]
    .map((fraction) => `M${-tipRadius} ${-fraction * length} q${tipRadius} 4 ${2 * tipRadius} 0`)
    .join('');
  const shape = creaseColor
    ? `<path d="${jointsPath}" stroke="${creaseColor}"/>`
    : `<path d="M${-baseRadius} 0 L${-tipRadius} ${-length} a${tipRadius} ${tipRadius * 1.15} 0 0 1 ${2 * tipRadius} 0 L${baseRadius} 0 Z"/>`;
  const angle = (Math.atan2(dx, -dy) * 180) / Math.PI;
  return `<g transform="translate(${base.join(' ')}) rotate(${angle})">${shape}</g>`;
}

/** An open palm, fingers up, that the hand models accept and whose creases are known exactly. */
export function createHandSvg({
  hand = 'left',
  skinTone = 'medium',
  lineTypes = PALM_LINE_TYPES,
}: DrawnHandOptions = {}): string {
  const { width, height } = DRAWN_PHOTO_SIZE;
  const { skin, shade, crease } = SKIN_TONES[skinTone];
  const mirror = hand === 'left' ? '' : `translate(${width} 0) scale(-1 1)`;
  const creasePaths = lineTypes.map((type) => {
    const [start, ...controls] = CREASES[type].curve;
    return `<path d="M${start.join(' ')} C${controls.join(' ')}" stroke-width="${CREASES[type].width}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
  <filter id="skin" color-interpolation-filters="sRGB">
    <feGaussianBlur in="SourceAlpha" stdDeviation="11" result="interior"/>
    <feFlood flood-color="${shade}"/>
    <feComposite in2="interior" operator="out" result="edge"/>
    <feTurbulence type="fractalNoise" baseFrequency="0.3" seed="7"/>
    <feColorMatrix values="0 0 0 0 0.3  0 0 0 0 0.15  0 0 0 0 0.1  0.16 0 0 0 0" result="grain"/>
    <feMerge><feMergeNode in="SourceGraphic"/><feMergeNode in="edge"/><feMergeNode in="grain"/></feMerge>
    <feComposite in2="SourceAlpha" operator="in"/>
  </filter>
  <filter id="soft"><feGaussianBlur stdDeviation="0.7"/></filter>
  <radialGradient id="hollow"><stop stop-color="${shade}" stop-opacity="0.45"/><stop offset="1" stop-color="${shade}" stop-opacity="0"/></radialGradient>
  <rect width="${width}" height="${height}" fill="#59616b"/>
  <g transform="${mirror} translate(${DRAWING_OFFSET.join(' ')}) scale(${DRAWING_SCALE})">
    <g fill="${skin}" filter="url(#skin)">
      <path d="${PALM_PATH}"/>${FINGERS.map((finger) => drawFinger(finger)).join('')}
    </g>
    <ellipse cx="205" cy="205" rx="85" ry="105" fill="url(#hollow)"/>
    <g fill="none" stroke="${crease}" stroke-linecap="round" filter="url(#soft)">
      <g stroke-width="1.8" opacity="0.7">
        <path d="${MINOR_CREASES_PATH}"/>${FINGERS.map((finger) => drawFinger(finger, crease)).join('')}
      </g>
      <g opacity="0.8">${creasePaths.join('')}</g>
    </g>
  </g>
</svg>`;
}

export function renderHandJpeg(options?: DrawnHandOptions): Promise<Buffer> {
  return sharp(Buffer.from(createHandSvg(options)))
    .jpeg({ quality: 90 })
    .toBuffer();
}
