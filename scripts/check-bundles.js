// What can be checked of the phone builds without an SDK: autolinking, Metro and Hermes.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from './setup.js';

const PLATFORMS = ['android', 'ios'];
const SERVER_URL = 'https://salonsetu.example';
const NATIVE_LIBRARIES = [
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@react-native-vector-icons/material-design-icons',
  'react-native-geolocation-service',
  'react-native-gesture-handler',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-mmkv',
  'react-native-nitro-modules',
  'react-native-safe-area-context',
  'react-native-screens',
];

const packageFolder = name =>
  path.dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));
const hermesFolder = { darwin: 'osx-bin', win32: 'win64-bin' }[process.platform] ?? 'linux64-bin';
const hermesc = path.join(packageFolder('hermes-compiler'), 'hermesc', hermesFolder, 'hermesc');
const execute = promisify(execFile);
const folder = mkdtempSync(path.join(os.tmpdir(), 'salonsetu-bundles-'));
process.on('exit', () => rmSync(folder, { recursive: true }));

const reactNative = (args, serverUrl) =>
  execute(process.execPath, [path.join(packageFolder('react-native'), 'cli.js'), ...args], {
    cwd: path.join(ROOT, 'mobile'),
    env: { ...process.env, SALONSETU_SERVER_URL: serverUrl },
  });

async function releaseBundle(platform, serverUrl) {
  const file = path.join(folder, `${platform}.js`);
  const options = ['--platform', platform, '--dev', 'false', '--minify', 'false'];
  await reactNative(
    ['bundle', ...options, '--entry-file', 'index.js', '--bundle-output', file],
    serverUrl,
  );
  return file;
}

const { dependencies } = JSON.parse((await reactNative(['config'])).stdout);
await assert.rejects(
  releaseBundle('android', 'http://salonsetu.example'),
  /to be an https:\/\/ address/,
);
console.log('A release build refuses a plain HTTP server.');

for (const platform of PLATFORMS) {
  const linked = Object.keys(dependencies).filter(name => dependencies[name].platforms[platform]);
  assert.deepEqual(linked.sort(), NATIVE_LIBRARIES);

  const bundle = await releaseBundle(platform, SERVER_URL);
  assert.ok(
    readFileSync(bundle, 'utf8').includes(SERVER_URL),
    'The server’s address is compiled in.',
  );
  await execute(hermesc, ['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
  const megabytes = (statSync(`${bundle}.hbc`).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${linked.length} libraries linked, ${megabytes} MB of Hermes bytecode.`,
  );
}
