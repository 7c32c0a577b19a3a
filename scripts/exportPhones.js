// Bundles the app for Android and iOS, which catches imports that only the web accepts. It needs no native SDK.
import { runExpo } from './buildWeb.js';
import { installPackages } from './setup.js';

// The Hermes compiler is published for x64 Linux only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

await installPackages();
await runExpo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', 'dist-phones', ...bytecode]);
