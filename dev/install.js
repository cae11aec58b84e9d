// Runs before anything is installed, so it may use only Node itself.
import { execSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { inProject, PROJECT_ROOT } from './paths.js';

const changedAt = (file) => statSync(inProject(file), { throwIfNoEntry: false })?.mtimeMs ?? 0;

if (changedAt('node_modules/.package-lock.json') < changedAt('package-lock.json')) {
	execSync('npm ci --include=dev', { cwd: PROJECT_ROOT, stdio: 'inherit' });
}
