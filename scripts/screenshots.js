import { setUp } from './setup.js';

setUp();
// Imported late, since it needs the packages that setUp installs.
const { takeScreenshots } = await import('./screenshots/take.js');
await takeScreenshots();
