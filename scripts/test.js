import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { ROOT, run, setUp } from './setup.js';

setUp();
const { findMongod } = await import('../backend/src/lib/mongod-binary.js');
const { installChromium } = await import('./chromium.js');

const testsIn = folder =>
  readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter(file => file.endsWith('.test.js'))
    .map(file => path.join(folder, file));

const nodeTests = (...folders) =>
  run(
    `node --test --test-reporter=spec --test-concurrency=${Math.min(availableParallelism(), 4)} ` +
      folders.flatMap(testsIn).join(' '),
  );

const STAGES = {
  lint: () => run('npm run -s lint'),
  api: () => nodeTests('domain/test', 'backend/test'),
  screens: () => run('npm test -s --workspace mobile'),
  bundles: () => run('node scripts/check-bundles.js'),
  browser() {
    installChromium();
    nodeTests('e2e');
  },
};

const wanted = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STAGES);
if (!wanted.every(stage => Object.hasOwn(STAGES, stage))) {
  console.error(`Usage: npm test [-- ${Object.keys(STAGES).join(' ')}]`);
  process.exit(1);
}
// Found once here, or the first test files would all install it at the same time.
process.env.MONGOD_PATH = await findMongod(process.env.MONGOD_PATH);
for (const stage of wanted) {
  console.log(`\n== ${stage}`);
  STAGES[stage]();
}
