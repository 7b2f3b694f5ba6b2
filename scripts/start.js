import { setUp } from './setup.js';

setUp();
await import('../backend/src/cli.js');
