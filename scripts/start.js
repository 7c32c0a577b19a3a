await import('./build.js');
await import('#backend/bin/trial.js');
