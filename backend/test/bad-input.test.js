import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { z } from 'zod';
import { STATUS_OF_CODE } from '../src/lib/errors.js';
import { routes } from '../src/routes/index.js';
import { gatherCast } from './support/cast.js';
import { refused } from './support/client.js';
import { addressOf, send } from './support/requests.js';
import { ROUTE_TABLE } from './support/route-table.js';
import { startTestServer } from './support/server.js';

// For a longer search: FUZZ_SEED=1 FUZZ_RUNS=100 node --test backend/test/bad-input.test.js
const seed = Number(process.env.FUZZ_SEED ?? 2027);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS ?? 4);

const server = await startTestServer();
after(() => server.stop());
const cast = await gatherCast(server);

const cursorOf = position => Buffer.from(JSON.stringify(position)).toString('base64url');
const UNKNOWN_ID = 'f'.repeat(24);

const operator = fc.constantFrom({ $ne: null }, { $gt: '' }, { $regex: '.*' }, [{ $ne: 1 }]);
const oddText = fc.oneof(
  fc.constantFrom('', ' ', 'a\0b', '\ud800', '$name', '(*[\\', '__proto__', 'constructor'),
  fc.constantFrom(UNKNOWN_ID, '-1', '1e999', '0000-00-00', '9999-12-31', 'é'.repeat(2000)),
  fc.string({ unit: 'binary' }),
);
const oddNumber = fc.constantFrom(-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324);
const huge = fc.constantFrom('x'.repeat(100_000), Array(20_000).fill(0));
const oddValue = fc.oneof(oddText, oddNumber, huge, fc.constant(null), fc.jsonValue());
const oddCursor = fc
  .oneof(fc.tuple(fc.oneof(oddText, oddNumber, operator), fc.constant(UNKNOWN_ID)), fc.jsonValue())
  .map(cursorOf);

const fieldsOf = schema =>
  Object.keys(
    schema ? z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }).properties : {},
  );

const pathsWithin = (value, path) => [
  path,
  ...Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, inner]) =>
    pathsWithin(inner, [...path, key]),
  ),
];

function withValueAt(whole, [key, ...rest], value) {
  const inner = rest.length > 0 ? withValueAt(whole[key], rest, value) : value;
  return Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, { [key]: inner });
}

function assertRefusal({ status, body }) {
  assert.ok(status >= 400 && status < 500, `Answered ${status} ${JSON.stringify(body)}`);
  assert.equal(STATUS_OF_CODE[body.error.code], status);
  assert.match(body.error.message, /\w/);
}

/** An odd value can be a valid one, such as a name of symbols. */
const assertHandled = answer => (answer.status < 300 ? undefined : assertRefusal(answer));

// Each field gets its own values, and the same ones on every run.
let salt = 0;
const forAll = (arbitrary, check, numRuns = RUNS_PER_FIELD) =>
  fc.assert(fc.asyncProperty(arbitrary, check), {
    seed: seed + ++salt,
    numRuns,
    endOnFailure: true,
  });

async function spoilBody(route, example, sendWith) {
  for (const field of fieldsOf(route.body)) {
    for (const path of pathsWithin(example.body?.[field], [field])) {
      const sendValue = value =>
        sendWith(({ body }) => ({ body: withValueAt(body ?? {}, path, value) }));
      if (route.upload) {
        await forAll(oddText, async text => assertHandled(await sendValue(text)));
        continue;
      }
      await forAll(operator, async value => assertRefusal(await sendValue(value)), 2);
      await forAll(oddValue, async value => assertHandled(await sendValue(value)));
    }
  }
}

async function spoilQuery(route, sendWith) {
  for (const field of fieldsOf(route.query)) {
    const sendPairs = pairs =>
      sendWith(({ query }) => ({
        query: [...Object.entries(query ?? {}).filter(([name]) => name !== field), ...pairs],
      }));
    const values = field === 'cursor' ? oddCursor : oddText;
    await forAll(values, async text => assertHandled(await sendPairs([[field, text]])));
    assertHandled(await sendPairs([[`${field}[$ne]`, 'x']]));
    assertRefusal(
      await sendPairs([
        [field, 'x'],
        [field, 'y'],
      ]),
    );
  }
}

async function spoilAddress(example, sendWith) {
  const spoilt = ['%00', '%E0%A4', 'null', '%7B%22$ne%22:1%7D', 'x'.repeat(5000)];
  for (const index of (example.params ?? []).keys()) {
    const sendText = text => sendWith(({ params }) => ({ params: params.with(index, text) }));
    for (const text of spoilt) assertRefusal(await sendText(text));
    assertHandled(await sendText(UNKNOWN_ID));
  }
}

async function breakEncoding(route, user, { params, headers, body = {} }) {
  const json = JSON.stringify(body);
  const raw = {
    call: async (method, path, bytes, sent) => {
      const authorization = `Bearer ${user.token}`;
      const options = { method, body: bytes, headers: { authorization, ...headers, ...sent } };
      const response = await fetch(server.url + path, options);
      return { status: response.status, body: await response.json().catch(() => null) };
    },
  };
  const type = route.upload ? 'multipart/form-data; boundary=b' : 'application/json';
  const sendBytes = (bytes, sent) =>
    send(raw, addressOf(route), {
      params,
      body: bytes,
      headers: { 'content-type': type, ...sent },
    });

  const cut = fc.integer({ min: 1, max: json.length - 1 }).map(length => json.slice(0, length));
  await forAll(cut, async text => assertRefusal(await sendBytes(text)), 2);
  for (const bytes of ['null', '"text"', '['.repeat(50_000), Buffer.from([0xff, 0xfe, 0])]) {
    assertRefusal(await sendBytes(bytes));
  }
  assertRefusal(await sendBytes(json, { 'content-encoding': 'gzip' }));
  assertRefusal(await sendBytes(json, { 'content-type': 'application/json; charset=klingon' }));
}

test('each faulty order line or bulk item is named once in the details', async () => {
  const other = { ...cast.liveOffer, id: UNKNOWN_ID, unitPricePaise: -1 };
  const order = cast.market.order(cast.salon, [
    [cast.liveOffer, 1],
    [other, 10_000],
  ]);
  const { details } = await refused(order, 422, 'invalid');
  assert.deepEqual(
    details.map(({ offerId }) => offerId),
    [UNKNOWN_ID],
  );

  const bulk = cast.brand.post('/products/bulk', { action: 'submit', items: [{ id: UNKNOWN_ID }] });
  assert.deepEqual((await refused(bulk, 422, 'invalid')).details, [
    { id: UNKNOWN_ID, message: 'Send the version that you last saw.' },
  ]);
});

for (const [address, [who, makeExample = () => ({})]] of Object.entries(ROUTE_TABLE)) {
  test(`${address} answers bad input with a 4xx in the usual shape`, async () => {
    const route = routes.find(candidate => addressOf(candidate) === address);
    const user = cast.users[who[0]];
    let example = await makeExample(cast);

    async function sendWith(spoil) {
      const answer = await send(user, address, { ...example, ...spoil(example) });
      // A write that went through has used up its record, and the next would stop at the version.
      if (answer.status < 300 && route.method !== 'GET') example = await makeExample(cast);
      return answer;
    }

    if (route.method !== 'GET') await breakEncoding(route, user, example);
    await spoilAddress(example, sendWith);
    await spoilQuery(route, sendWith);
    await spoilBody(route, example, sendWith);
    if (route.upload) {
      await forAll(fc.uint8Array(), async file => assertHandled(await sendWith(() => ({ file }))));
    }
    for (const name of fieldsOf(route.headers)) {
      assertRefusal(await sendWith(() => ({ headers: { [name]: 'x'.repeat(5000) } })));
    }
  });
}
