import { sharedViewSchema } from '@countdown/core';
import { useApi } from './support/api';
import { openAsViewer, type Owner } from './support/client';

const FINGERPRINT = Array(32).fill('AB').join(':');
const api = useApi({
  settings: {
    PUBLIC_URL: 'https://countdown.example.com/',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  },
});
let owner: Owner;
let path: string;
let token: string;
beforeEach(async () => {
  owner = await api.signUp();
  const { id } = await owner.addCompanion('Adaline', '2015-03-04');
  path = `/trips/${(await owner.addTrip({ companionIds: [id] })).id}`;
  ({ token } = (await owner.post(`${path}/share`).expect(201)).body);
});

const GONE = { code: 'link_inactive', message: 'This link is no longer shared.' };

test('a trip has one link, made from PUBLIC_URL whatever the Host header says', async () => {
  const link = { token, url: `https://countdown.example.com/s/${token}` };
  expect(token).toMatch(/^[\w-]{22}$/);
  await owner.post(`${path}/share`).set('Host', 'elsewhere.example').expect(201, link);
  expect(await owner.read(`${path}/share`)).toEqual(link);
});

test('sharing again after revoking makes one new token, however many ask at once', async () => {
  await owner.delete(`${path}/share`).expect(204);
  await owner.get(`${path}/share`).expect(404);
  const replies = await Promise.all([1, 2, 3, 4].map(() => owner.post(`${path}/share`)));
  expect(new Set([token, ...replies.map(reply => reply.body.token)]).size).toBe(2);
  await api.anonymous.get(`/share/${token}`).expect(410);
});

test('a viewer gets the trip, plan and questions, and nothing personal', async () => {
  await owner.post(`${path}/questions`, { text: 'What is the weather like?' });
  const view = await api.anonymous.read(`/share/${token}`);
  expect(sharedViewSchema.parse(view)).toEqual(view);
  expect(view.days).toEqual((await owner.read(`${path}/plan`)).days);
  expect(view.questions).toEqual(await owner.read(`${path}/questions`));
  expect(view.trip.travellers).toEqual([{ ageAtDeparture: 12, isChild: true }]);
  for (const secret of [owner.id, owner.email, 'Adaline', '2015-03-04']) {
    expect(JSON.stringify(view)).not.toContain(secret);
  }
});

test("a viewer's cached copy holds until the owner edits", async () => {
  const { headers, body } = await api.anonymous.get(`/share/${token}`);
  expect(headers['cache-control']).toBe('private, no-cache');
  const again = () => api.anonymous.get(`/share/${token}`).set('If-None-Match', headers.etag);
  await again().expect(304);
  await owner.patch(`${path}/slots/${body.days[0].slots[0].id}`, { title: 'Zoo' });
  expect((await again().expect(200)).body.days[0].slots[0].title).toBe('Zoo');
});

test.each(['/share', ''])(
  'DELETE /trips/{id}%s ends open sessions and cached copies at once',
  async suffix => {
    const viewer = await openAsViewer(api.url, token);
    const { etag } = (await viewer.get(`/share/${token}`)).headers;
    await owner.delete(path + suffix).expect(204);
    await viewer.get(`/share/${token}`).set('If-None-Match', etag).expect(410, GONE);
    await viewer.post(`/share/${token}/questions`, { text: 'Hot?' }).expect(410, GONE);
    await api.anonymous
      .post('/auth/session', { provider: 'share', shareToken: token })
      .expect(410, GONE);
  },
);

test.each(['A'.repeat(22), 'short', '%00'])('the unknown token %s looks revoked', async unknown => {
  await api.anonymous.get(`/share/${unknown}`).expect(410, GONE);
});

test('asking needs a session made from that very link', async () => {
  const other = (await owner.post(`/trips/${(await owner.addTrip()).id}/share`)).body;
  for (const caller of [api.anonymous, owner, await openAsViewer(api.url, other.token)]) {
    await caller.post(`/share/${token}/questions`, { text: 'Hot?' }).expect(401);
  }
});

test('the association files send share links to the app', async () => {
  expect(await api.anonymous.read('/.well-known/apple-app-site-association')).toEqual({
    applinks: {
      details: [
        { appIDs: ['ABCDE12345.com.vacationcountdown.app'], components: [{ '/': '/s/*' }] },
      ],
    },
  });
  expect(await api.anonymous.read('/.well-known/assetlinks.json')).toMatchObject([
    {
      target: {
        package_name: 'com.vacationcountdown.app',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});
