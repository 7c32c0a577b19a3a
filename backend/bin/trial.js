import { startTrial } from '../trial/index.js';
import { launch } from './launch.js';

const { url, ctx } = await launch(() => startTrial());
console.log(`
Yanımda is running as a trial: ${url}
Its people are samples, no money moves, and sign-in codes are printed here.
Data is kept in ${ctx.settings.dataDir}. Stop with Ctrl+C.`);
