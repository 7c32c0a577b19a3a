import { startProduction } from '../production/index.js';
import { launch } from './launch.js';

await launch(() => startProduction());
