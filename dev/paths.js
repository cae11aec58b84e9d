import path from 'node:path';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');

export const inProject = (...parts) => path.join(PROJECT_ROOT, ...parts);
