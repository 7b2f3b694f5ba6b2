// npm runs this after an install and before packing, so that the package holds the web app.
import { buildWebApp, markInstalled } from './setup.js';

buildWebApp();
markInstalled();
