import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Keeps files in one folder, named by our own UUIDs. A file appears under its name only once it is whole on disk. */
export function folderStore(folder) {
  const ready = () => mkdir(folder, { recursive: true, mode: 0o700 });
  return {
    async put(id, bytes) {
      await ready();
      await writeFile(join(folder, `${id}.part`), bytes, { mode: 0o600, flush: true });
      await rename(join(folder, `${id}.part`), join(folder, id));
    },
    get: (id) => readFile(join(folder, id)),
    remove: (id) => rm(join(folder, id), { force: true }),
    async list() {
      await ready();
      return (await readdir(folder)).filter((name) => !name.endsWith('.part'));
    },
  };
}
