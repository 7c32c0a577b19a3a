// Runs one of the project's modules in this process, after installing packages if that is still needed.
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { installPackages, ROOT } from './setup.js';

const [entry] = process.argv.splice(2, 1);
await installPackages();
await import(pathToFileURL(join(ROOT, entry)));
