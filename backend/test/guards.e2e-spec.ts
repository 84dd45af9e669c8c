import { useApi } from './support/api';
import { type Client, openAsViewer, type Owner } from './support/client';
import { pathWith, type Route, routeName, routeTable } from './support/routes';

// Listed here, not read from the code, so that opening a route by mistake fails a test.
const NOT_FOR_OWNERS_ONLY = [
  'GET /health',
  'GET /openapi.json',
  'GET /features',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'POST /auth/register',
  'POST /auth/session',
  'DELETE /auth/session',
  'GET /share/:token',
  'POST /share/:token/questions',
  'POST /purchases/notifications/apple',
  'POST /purchases/notifications/google',
];

const api = useApi();
let owner: Owner;
let ids: Record<string, string>;
let ownersRoutes: Route[];
beforeAll(async () => {
  owner = await api.signUp();
  const companionId = (await owner.addCompanion('Ada')).id;
  const tripId = (await owner.addTrip({ companionIds: [companionId] })).id;
  const slotId = (await owner.read(`/trips/${tripId}/plan`)).days[0].slots[0].id;
  ids = {
    companionId,
    tripId,
    slotId,
    token: (await owner.post(`/trips/${tripId}/share`)).body.token,
  };
  ownersRoutes = routeTable(api).filter(route => !NOT_FOR_OWNERS_ONLY.includes(routeName(route)));
});

const BODY = { name: 'Taken', title: 'Taken', text: 'Hot?', scope: 'all' };
const everything = () =>
  Promise.all(['/trips', '/companions', `/share/${ids.token}`].map(owner.read));

async function expectAllRefused(caller: Client, routes: Route[], status: number, values = ids) {
  const before = await everything();
  for (const route of routes) {
    const reply = await caller.send(route.method, pathWith(route, values), BODY);
    expect([routeName(route), reply.status]).toEqual([routeName(route), status]);
  }
  expect(await everything()).toEqual(before);
}

const routesWithIds = () =>
  ownersRoutes.filter(route => /^\/(trips|companions)\/:/.test(route.path));

test('the route table is read from the running server', () => {
  expect(ownersRoutes.map(routeName)).toEqual(
    expect.arrayContaining(['DELETE /me', 'GET /places', 'PATCH /trips/:tripId/slots/:slotId']),
  );
});

test("every owner's route refuses a caller with no session", () =>
  expectAllRefused(api.anonymous, ownersRoutes, 401));

test("every owner's route refuses a viewer of that very trip", async () =>
  expectAllRefused(await openAsViewer(api.url, ids.token), ownersRoutes, 401));

test("another account's ids get 404", async () =>
  expectAllRefused(await api.signUp(), routesWithIds(), 404));

test('ids that are not ids get 404', () => expectAllRefused(owner, routesWithIds(), 404, {}));

test('the OpenAPI document covers every route, with its parameters and the schemas of core', async () => {
  const { paths, components } = await api.anonymous.read('/openapi.json');
  for (const route of routeTable(api).filter(({ path }) => path !== '/openapi.json')) {
    const operation = paths[route.path.replace(/:(\w+)/g, '{$1}')][route.method.toLowerCase()];
    const named = operation.parameters
      .filter(parameter => parameter.in === 'path')
      .map(({ name }) => `:${name}`);
    expect([route.path, named.sort()]).toEqual([
      route.path,
      [...(route.path.match(/:\w+/g) ?? [])].sort(),
    ]);
  }
  expect(components.schemas.TripInputDto.required).toContain('timeZone');
});
