import { parseArgs } from 'node:util';
import { previewOutput } from './preview-output';
import { userPath } from './user-path';

const { positionals, values } = parseArgs({ allowPositionals: true, strict: false });
const [file] = positionals;
if (!file) {
  console.error('Usage: npm run -s preview-import -- FILE [--nameplate | --all]');
  process.exit(2);
}
const { isRead, ...output } = await previewOutput(userPath(file), {
  nameplate: Boolean(values.nameplate ?? values.all),
  all: Boolean(values.all),
});
console.log(JSON.stringify(output, null, 2));
process.exitCode = isRead ? 0 : 1;
