import { readdirSync } from 'node:fs';

const folder = new URL('./', import.meta.url);
const files = readdirSync(folder).filter(file => file.endsWith('.routes.js'));
const modules = await Promise.all(files.map(file => import(new URL(file, folder))));

/** Every endpoint: each `thing.routes.js` here exports its own as `thingRoutes`. */
export const routes = modules.flatMap(exported =>
  Object.entries(exported).flatMap(([name, value]) => (name.endsWith('Routes') ? value : [])),
);
