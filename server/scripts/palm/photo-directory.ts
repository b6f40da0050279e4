import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { palmLineTypeSchema } from '../../src/palm/analysis-schemas.js';

const lineLabelSchema = z.object({
  status: z.enum(['present', 'absent', 'uncertain', 'unlabelled']),
  points: z.array(z.tuple([z.number(), z.number()])).default([]),
});

/** Coordinates are pixels of a `width` x `height` upright photo. `category` marks a negative. */
const photoLabelSchema = z.object({
  file: z.string(),
  category: z.string().optional(),
  width: z.number().default(1),
  height: z.number().default(1),
  palmWidth: z.number().default(0),
  lines: z.partialRecord(palmLineTypeSchema, lineLabelSchema).default({}),
});

export type PhotoLabel = z.infer<typeof photoLabelSchema>;

export interface LabelledPhoto {
  jpegBuffer: Buffer;
  label: PhotoLabel;
}

async function readLabels(directory: string): Promise<PhotoLabel[]> {
  const labelsPath = path.join(directory, 'labels.json');
  if (!existsSync(labelsPath)) return [];
  return z.array(photoLabelSchema).parse(JSON.parse(await readFile(labelsPath, 'utf8')));
}

/** Reads every JPEG of `directories`. A photo that `labels.json` omits is an unlabelled palm. */
export async function readPhotoDirectories(directories: string[]): Promise<LabelledPhoto[]> {
  const photos: LabelledPhoto[] = [];
  for (const directory of directories) {
    const labels = await readLabels(directory);
    const files = (await readdir(directory)).filter((file) => /\.jpe?g$/i.test(file)).sort();
    for (const file of files) {
      photos.push({
        jpegBuffer: await readFile(path.join(directory, file)),
        label: labels.find((label) => label.file === file) ?? photoLabelSchema.parse({ file }),
      });
    }
  }
  if (photos.length === 0) throw new Error(`No JPEG file in directories [${directories.join()}]`);
  return photos;
}
