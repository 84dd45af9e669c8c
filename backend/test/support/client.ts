import { randomUUID } from 'node:crypto';
import request from 'supertest';

export const PASSWORD = 'sand between toes';

export const TOKYO = {
  name: 'Tokyo',
  destinationCity: 'Tokyo',
  countryCode: 'JP',
  startDate: '2027-06-10',
  endDate: '2027-06-14',
  timeZone: 'Asia/Tokyo',
};

/** Calls the API over HTTP. Each method returns a supertest request. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  send(method: string, path: string, body?: object | string) {
    const call = request(this.url)[method.toLowerCase()](path);
    if (this.token) {
      call.set('Authorization', `Bearer ${this.token}`);
    }
    return body === undefined ? call : call.type('json').send(body);
  }

  get = (path: string) => this.send('GET', path);
  delete = (path: string) => this.send('DELETE', path);
  post = (path: string, body?: object | string) => this.send('POST', path, body);
  put = (path: string, body?: object | string) => this.send('PUT', path, body);
  patch = (path: string, body?: object | string) => this.send('PATCH', path, body);

  /** The body of a GET that must succeed. */
  read = async (path: string) => (await this.get(path).expect(200)).body;

  addTrip = async (fields: object = {}) =>
    (await this.post('/trips', { ...TOKYO, ...fields }).expect(201)).body;

  addCompanion = async (name: string, birthDate?: string) =>
    (await this.post('/companions', { name, birthDate }).expect(201)).body;

  /** The same session, against another server. */
  at = (url: string) => new Client(url, this.token);
}

export type Owner = Client & { id: string; email: string };

export async function signUp(url: string): Promise<Owner> {
  const email = `${randomUUID()}@example.com`;
  const { body } = await new Client(url)
    .post('/auth/register', { email, password: PASSWORD })
    .expect(201);
  return Object.assign(new Client(url, body.token), { id: body.user.id, email });
}

export async function openAsViewer(url: string, shareToken: string) {
  const { body } = await new Client(url)
    .post('/auth/session', { provider: 'share', shareToken })
    .expect(200);
  return new Client(url, body.token);
}
