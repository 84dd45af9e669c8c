import { useApi } from './support/api';

const api = useApi();
const get = (path: string) => api.anonymous.get(path);

test('the root leads to the app, and any address in the app loads it', async () => {
  await get('/').expect(302).expect('Location', '/app/');
  const { text } = await get('/app/').expect(200).expect('Cache-Control', 'no-cache');
  await get('/app/trips/42').expect(200, text).expect('Cache-Control', 'no-cache');
  await get('/app/sw.js')
    .expect(200)
    .expect('Content-Type', /javascript/)
    .expect('Cache-Control', 'no-cache');
});

test.each(['/app/', `/s/${'A'.repeat(22)}`])(
  '%s is private, runs only our scripts, and lets browsers keep them',
  async path => {
    const { text, headers } = await get(path)
      .expect(200)
      .expect('Referrer-Policy', 'no-referrer')
      .expect('X-Robots-Tag', /noindex/);
    expect(headers['content-security-policy'].split(';')).toContain("script-src 'self'");
    expect(headers['content-security-policy']).not.toMatch('upgrade-insecure-requests');
    const [, script] = /<script[^>]* src="([^"]+)"/.exec(text)!;
    await get(script)
      .expect(200)
      .expect('Cache-Control', /immutable/);
  },
);

test.each([
  '/app/assets/old.js',
  '/s/assets/old.js',
  '/app/assets/..%2f..%2f..%2fpackage.json',
  '/nowhere',
])('%s is a 404 that is not kept', async path => {
  const { body } = await get(path).expect(404).expect('Cache-Control', 'no-store');
  expect(body.code).toBe('not_found');
});

test("the app's script is sent compressed", async () => {
  const [, script] = /<script[^>]* src="([^"]+)"/.exec((await get('/app/')).text)!;
  await get(script).set('Accept-Encoding', 'gzip').expect('Content-Encoding', 'gzip');
});
