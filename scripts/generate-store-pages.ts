/** Writes the privacy, terms and account deletion pages as static HTML. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { z } from 'zod';
import { renderStorePages } from './store-pages';

const OUTPUT_DIRECTORY = 'store/pages/dist';

const { data: environment, error } = z
  .object({ OPERATOR_NAME: z.string().trim().min(1), SUPPORT_EMAIL: z.email() })
  .safeParse(process.env);
if (!environment)
  throw new Error(`Invalid page settings (see docs/releasing.md):\n${z.prettifyError(error)}`);

const { OPERATOR_NAME: operatorName, SUPPORT_EMAIL: supportEmail } = environment;
for (const { path, markup } of renderStorePages({ operatorName, supportEmail })) {
  const outputPath = join(OUTPUT_DIRECTORY, path);
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, markup);
  console.log(outputPath);
}
