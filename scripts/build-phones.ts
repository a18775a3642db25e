import { join } from 'node:path';
import { expoExport } from './expo-export';
import { ROOT } from './root';

// Needs no phone SDK, and catches an import that only the web accepts. Hermes has no compiler for Arm Linux.
const output = join(ROOT, 'dist/phones');
if (!expoExport('--platform', 'android', '--platform', 'ios', '--no-bytecode', '--no-minify', '--output-dir', output)) {
  process.exit(1);
}
