import { join } from 'node:path';
import { folderStore } from './folder.js';

/** A store has `put(id, bytes)`, `get(id)`, `remove(id)` and `list()`. Callers seal the bytes first. */
export function createFileStore(settings) {
  return folderStore(join(settings.dataDir, 'files'));
}
