/**
 * A picture arrives rotated when the phone is held flat or sideways, and the camera does not say
 * which way. The screen therefore centres the preview on the guide's palm, and each crop here is
 * symmetric about the picture's centre, which makes it the same in any rotation.
 */
import { SAMPLE_SIZE } from './capture-gate';
import type { Size } from './palm-layout';

const SAMPLE_SIDE_IN_PALM_WIDTHS = 0.55;
/** From the palm's centre to beyond the fingertips, and as far again towards the wrist. */
const PHOTO_LENGTH_IN_PALM_WIDTHS = 4.3;
/** The server analyses at most 1,280 pixels a side, and keeps at most 1,600. */
const MAX_PHOTO_SIDE = 1600;

/** In points. The preview is portrait and fills its view, cropping the picture. */
export interface CameraLayout {
  previewSize: Size;
  guidePalmWidth: number;
}

/** A region in the picture's pixels, and how to encode it. */
export interface PictureCrop {
  region: Size & { originX: number; originY: number };
  outputWidth: number;
  jpegQuality: number;
}

function getPalmWidthInPixels(picture: Size, { previewSize, guidePalmWidth }: CameraLayout) {
  const pixelsPerPoint = Math.min(
    Math.min(picture.width, picture.height) / previewSize.width,
    Math.max(picture.width, picture.height) / previewSize.height,
  );
  return guidePalmWidth * pixelsPerPoint;
}

function getCenteredRegion(picture: Size, maxSide: number): PictureCrop['region'] {
  const width = Math.floor(Math.min(picture.width, maxSide));
  const height = Math.floor(Math.min(picture.height, maxSide));
  const originX = Math.floor((picture.width - width) / 2);
  return { originX, originY: Math.floor((picture.height - height) / 2), width, height };
}

export function getSampleCrop(picture: Size, layout: CameraLayout): PictureCrop {
  const side = SAMPLE_SIDE_IN_PALM_WIDTHS * getPalmWidthInPixels(picture, layout);
  // Compression artefacts would count as sharp detail.
  return { region: getCenteredRegion(picture, side), outputWidth: SAMPLE_SIZE, jpegQuality: 1 };
}

export function getPhotoCrop(picture: Size, layout: CameraLayout): PictureCrop {
  const maxSide = PHOTO_LENGTH_IN_PALM_WIDTHS * getPalmWidthInPixels(picture, layout);
  const region = getCenteredRegion(picture, maxSide);
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(region.width, region.height));
  return { region, outputWidth: Math.round(region.width * scale), jpegQuality: 0.9 };
}
