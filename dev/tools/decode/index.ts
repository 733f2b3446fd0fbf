import path from 'node:path';
import { decodeFile } from './decodeFile';

const [kind, filePath] = process.argv.slice(2);

try {
  if (!kind || !filePath) {
    throw new Error('Usage: npm run decode -- <kind> <file>');
  }
  // npm runs scripts from the project root and reports the caller's directory in INIT_CWD.
  const decoded = decodeFile(
    kind,
    path.resolve(process.env.INIT_CWD ?? '', filePath),
  );
  console.log(JSON.stringify(decoded, null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
