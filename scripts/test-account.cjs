const { randomUUID } = require('node:crypto');

const PASSWORD = 'sand and sea 42';

/** A date this many days from today in UTC, so that fixtures never expire. */
const daysFromNow = days => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

/** Registers an account, and gives short ways to fill it through the API. */
async function createAccount(serverUrl) {
  const email = `${randomUUID()}@example.com`;
  let token;
  const call = async (method, route, body) => {
    const response = await fetch(serverUrl + route, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${route} gave ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  };
  const grant = await call('POST', '/auth/register', { email, password: PASSWORD });
  token = grant.token;
  return {
    email,
    password: PASSWORD,
    session: { token, userId: grant.user.id },
    call,
    addCompanion: (name, birthDate) => call('POST', '/companions', { name, birthDate }),
    addTrip: fields =>
      call('POST', '/trips', {
        name: 'Tokyo adventure',
        destinationCity: 'Tokyo',
        countryCode: 'JP',
        timeZone: 'Asia/Tokyo',
        startDate: daysFromNow(60),
        endDate: daysFromNow(67),
        ...fields,
      }),
    unlock: trip =>
      call('POST', '/purchases', {
        store: 'apple',
        productId: 'trip_unlock',
        receipt: `local:${randomUUID()}`,
        tripId: trip.id,
      }),
  };
}

module.exports = { createAccount, daysFromNow };
