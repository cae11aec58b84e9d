// A package carries its web build, because Metro does not bundle a project that sits inside node_modules.
import { execFileSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { PROJECT_ROOT } from './paths.js';

const isBeingPacked =
	process.env.npm_command === 'pack' || realpathSync(process.env.npm_config_local_prefix) !== PROJECT_ROOT;

if (isBeingPacked) {
	// Its output goes to stderr, so that `npm pack` still prints only the tarball's name.
	execFileSync(process.execPath, ['dev/web-build.js'], { stdio: ['ignore', process.stderr, process.stderr] });
}
