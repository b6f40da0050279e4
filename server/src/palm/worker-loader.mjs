// The worker's entry point when the server runs from source; the build neither emits nor uses it.
// On Node 20, `--import tsx` does not register in worker threads.
import { register } from 'tsx/esm/api';

register();
const worker = await import('./worker.ts');

export default worker.default;
