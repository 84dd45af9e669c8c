import { DAY_MS, userSchema } from '@countdown/core';
import { TABLES } from '../src/cli/tables';
import { useApi } from './support/api';
import { Client, openAsViewer, PASSWORD } from './support/client';

const api = useApi();
const signIn = (email: string, password = PASSWORD) =>
  api.anonymous.post('/auth/session', { provider: 'password', email, password });
const anotherDevice = async (email: string) =>
  new Client(api.url, (await signIn(email).expect(200)).body.token);

test('deleting an account leaves only its store transactions, tied to no one', async () => {
  const owner = await api.signUp();
  const trip = await owner.addTrip({
    companionIds: [(await owner.addCompanion('Ada', '2015-06-10')).id],
  });
  await owner.post(`/trips/${trip.id}/questions`, { text: 'Is it hot?' }).expect(201);
  await owner.post(`/trips/${trip.id}/plan/generate`, { scope: 'all' }).expect(200);
  const { token } = (await owner.post(`/trips/${trip.id}/share`)).body;
  await openAsViewer(api.url, token);
  await api.db.purchase.create({
    data: {
      userId: owner.id,
      tripId: trip.id,
      store: 'apple',
      productId: 'trip_unlock',
      transactionId: '42',
    },
  });

  await owner.delete('/me').expect(204);

  await owner.get('/me').expect(401);
  await signIn(owner.email).expect(401);
  await api.anonymous.get(`/share/${token}`).expect(410);
  expect(await api.db.purchase.findMany()).toMatchObject([
    { transactionId: '42', userId: null, tripId: null },
  ]);
  // This is the file's first test, so no other account has rows yet.
  for (const table of TABLES.filter(name => !['Purchase', 'RateCounter'].includes(name))) {
    expect([table, await api.db.$queryRawUnsafe(`SELECT * FROM "${table}"`)]).toEqual([table, []]);
  }
});

test('an address matches in any letter case, and is taken once', async () => {
  const register = (email: string) =>
    api.anonymous.post('/auth/register', { email, password: PASSWORD });
  const replies = await Promise.all([register(' Ana@Example.com '), register('ana@example.COM')]);
  const [made, refused] = replies.sort((a, b) => a.status - b.status);
  expect(userSchema.strict().parse(made.body.user)).toMatchObject({
    email: 'ana@example.com',
    provider: 'password',
  });
  expect([refused.status, refused.body.code]).toEqual([409, 'email_taken']);
  expect((await signIn('ANA@example.com').expect(200)).body.user).toEqual(made.body.user);
});

test('a wrong password and an unknown address are refused alike', async () => {
  const { email } = await api.signUp();
  const wrong = await signIn(email, 'not the password').expect(401);
  expect((await signIn('nobody@example.com').expect(401)).body).toEqual(wrong.body);
});

test.each(['short', '🏖'.repeat(7), 'é'.repeat(37)])(
  'the password %s is refused',
  async password => {
    const { body } = await api.anonymous
      .post('/auth/register', { email: 'new@example.com', password })
      .expect(400);
    expect(Object.keys(body.fields)).toEqual(['password']);
  },
);

test('only a bcrypt hash of the password is stored', async () => {
  const { id } = await api.signUp();
  const { passwordHash } = await api.db.identity.findUniqueOrThrow({ where: { userId: id } });
  expect(passwordHash).toMatch(/^\$2b\$11\$.{53}$/);
});

test('signing out ends that session on the server, and no other', async () => {
  const phone = await api.signUp();
  const tablet = await anotherDevice(phone.email);
  await phone.delete('/auth/session').expect(204);
  await phone.get('/me').expect(401);
  await tablet.get('/me').expect(200);
});

test('a session lasts a year from its last use', async () => {
  const owner = await api.signUp();
  for (const days of [365, 365]) {
    api.clock.advance(days * DAY_MS);
    await owner.get('/me').expect(200);
  }
  api.clock.advance(367 * DAY_MS);
  await owner.get('/me').expect(401);
});

test('a token that this server did not sign is refused', async () => {
  const [header, claims] = (await api.signUp()).token!.split('.');
  const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
  for (const token of [
    'nonsense',
    `${header}.${claims}.${'A'.repeat(43)}`,
    `${unsigned}.${claims}.`,
  ]) {
    await new Client(api.url, token).get('/me').expect(401);
  }
});

test('changing the password needs the current one, and ends the other sessions', async () => {
  const phone = await api.signUp();
  const tablet = await anotherDevice(phone.email);
  const change = (currentPassword: string) =>
    phone.put('/me/password', { currentPassword, newPassword: 'a new one, longer' });

  expect((await change('a guess').expect(400)).body.fields).toHaveProperty('currentPassword');
  await tablet.get('/me').expect(200);

  await change(PASSWORD).expect(204);
  await phone.get('/me').expect(200);
  await tablet.get('/me').expect(401);
  await signIn(phone.email).expect(401);
  await signIn(phone.email, 'a new one, longer').expect(200);
});
