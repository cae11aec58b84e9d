// The test backend as a process, for Jest, which cannot load it. It sends its parent its address and each code.
import { startBackend } from './backend.js';

const offset = Date.parse(process.argv[2]) - Date.now();
const backend = await startBackend({
	now: () => Date.now() + offset,
	onCode: (email, code) => process.send({ email, code }),
});
process.on('disconnect', () => backend.close().then(() => process.exit()));
process.send({ url: backend.url });
