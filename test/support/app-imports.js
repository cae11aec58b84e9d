import { register } from 'node:module';

register('./resolve-app-imports.js', import.meta.url);
