import { errorSchema } from '@countdown/core';
import fc from 'fast-check';
import { useApi } from './support/api';
import { openAsViewer, PASSWORD, TOKYO } from './support/client';
import { pathWith, type Route, routeName, routeTable } from './support/routes';

const api = useApi({ settings: { BILLING: 'local' } });

/** Good for every route, so that one spoiled field gets past the checks on the others. */
const GOOD = {
  ...TOKYO,
  ...{
    email: 'ana@example.com',
    password: PASSWORD,
    currentPassword: 'a guess',
    newPassword: PASSWORD,
  },
  ...{
    provider: 'share',
    text: 'What should we pack?',
    title: 'Zoo',
    scope: 'day',
    date: '2027-06-11',
  },
  ...{ d30: true, d7: true, d1: true, departMorning: true, dailyNudge: true },
  ...{ installId: '00000000-0000-4000-8000-000000000000', pushToken: 'local', platform: 'ios' },
  ...{ store: 'apple', productId: 'premium_yearly', receipt: 'local:1' },
};

const AWKWARD = [
  ...[null, true, -1, 0.5, 2 ** 31, 1e308, [], [null], [[]], {}, { set: 'x' }, { increment: 1 }],
  ...[
    '',
    ' ',
    '\u0000',
    'local:\u0000',
    '\ud800',
    "'; --",
    '__proto__',
    'constructor',
    'x'.repeat(5000),
    `e${'\u0301'.repeat(9000)}`,
  ],
  ...[
    '0000-00-00',
    '1900-01-01',
    '2100-12-31',
    '2027-02-30',
    '24:00',
    'Etc/GMT+12',
    'AQ',
    'apple',
    'google',
    'password',
    'all',
  ],
  ...['00000000-0000-4000-8000-000000000000', ['00000000-0000-4000-8000-000000000000']],
];
const RANDOM = fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })), {
  seed: 9,
  numRuns: 6,
});
const BROKEN_BODIES = [
  '{',
  'null',
  '[]',
  '"text"',
  '{"__proto__":{"name":"x"}}',
  '['.repeat(30_000) + ']'.repeat(30_000),
];
const BROKEN_PATHS = ['%00', '%E0%A4%A', '%ED%A0%80', '%27', 'constructor', 'x'.repeat(5000)];
const BROKEN_HEADERS = [
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/json; charset=klingon' },
  { 'Content-Encoding': 'gzip' },
  { 'Content-Encoding': 'unknown' },
  { Authorization: 'Bearer a.b.c' },
  { 'Idempotency-Key': 'k'.repeat(5000), 'If-None-Match': '"' },
];

async function fieldsOf({ method, path }: Route) {
  const { paths, components } = await api.anonymous.read('/openapi.json');
  const body = paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()].requestBody;
  const schema =
    components.schemas[body?.content['application/json'].schema.$ref?.split('/').at(-1)] ?? {};
  return [
    ...new Set(
      (schema.oneOf ?? schema.anyOf ?? [schema]).flatMap(shape =>
        Object.keys(shape.properties ?? {}),
      ),
    ),
  ] as string[];
}

test('no bad input, on any route, gives a 500 or an error of another shape', async () => {
  let tried = 0;
  let owner = await api.signUp();
  for (const route of routeTable(api)) {
    owner = (await owner.get('/me')).ok ? owner : await api.signUp();
    const companionId = (await owner.post('/companions', { name: 'Ada' })).body.id;
    const tripId = (await owner.addTrip({ companionIds: [companionId].filter(Boolean) })).id;
    await api.db.trip.update({ where: { id: tripId }, data: { tier: 'unlocked' } });
    const slotId = (await owner.read(`/trips/${tripId}/plan`)).days[0].slots[0].id;
    const { token } = (await owner.post(`/trips/${tripId}/share`)).body;
    const ids = {
      companionId,
      tripId,
      slotId,
      token,
      installId: GOOD.installId,
      countryCode: 'JP',
    };
    const caller = route.path.startsWith('/share/') ? await openAsViewer(api.url, token) : owner;
    const good = { ...GOOD, shareToken: token };
    const send = (body: object | string, values: object = ids, query = '') =>
      caller.send(route.method, pathWith(route, { ...ids, ...values }) + query, body);

    const calls = [
      ...Object.keys(ids)
        .filter(name => route.path.includes(`:${name}`))
        .flatMap(name => BROKEN_PATHS.map(text => () => send(good, { [name]: text }))),
      ...BROKEN_BODIES.map(body => () => send(body)),
      ...BROKEN_HEADERS.map(headers => () => send(JSON.stringify(good)).set(headers)),
      ...(await fieldsOf(route)).flatMap(field =>
        [...AWKWARD, ...RANDOM].map(value => () => send({ ...good, [field]: value })),
      ),
      ...[...BROKEN_PATHS, 'a&q=b'].map(text => () => send(good, ids, `?q=${text}`)),
    ];
    for (const call of calls) {
      const request = call();
      const { status, body } = await request;
      const sent = `${routeName(route)}: ${request.url} ${JSON.stringify(request._data)}`.slice(
        0,
        1000,
      );
      expect({ sent, status }).not.toMatchObject({ status: 500 });
      expect({ sent, fits: status < 400 || errorSchema.safeParse(body).success }).toMatchObject({
        fits: true,
      });
      tried++;
    }
  }
  expect(tried).toBeGreaterThan(2000);
}, 300_000);
