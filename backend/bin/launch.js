import { StartError } from '../core/settings.js';

/** Runs `start`, which returns a server, and closes that server when the process is asked to stop. */
export async function launch(start) {
  try {
    const server = await start();
    let closing;
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.on(signal, () => (closing ??= server.close().then(() => process.exit(0))));
    }
    return server;
  } catch (error) {
    console.error(error instanceof StartError ? error.message : error);
    return process.exit(1);
  }
}
