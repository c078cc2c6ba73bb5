// The preview loads Skia's WebAssembly build from dev/public by script tag, because importing
// Skia's own loader breaks the phone's development bundle.
import { cpSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const scriptPath = fileURLToPath(import.meta.resolve('canvaskit-wasm/bin/full/canvaskit.js'));

cpSync(dirname(scriptPath), join(import.meta.dirname, 'public'), { recursive: true });
