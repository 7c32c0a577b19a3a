import { buildWeb } from './buildWeb.js';
import { installPackages } from './setup.js';

await installPackages();
await buildWeb();
