import { dateAt } from '@countdown/core';
import { signUp } from '../support/client';
import { eventually } from '../support/server-process';
import { type Replicas, startReplicas } from './replicas';

const ACCOUNTS = 4;
const TRIPS_EACH = 500;

let replicas: Replicas;
beforeAll(async () => {
  replicas = await startReplicas();
});
afterAll(() => replicas.close());

const count = async (rows: string) =>
  (await replicas.sql.query(`SELECT count(*)::int FROM ${rows}`)).rows[0].count;

/** The replicas use the real clock, so the trips go where it is about noon: nudges are due there. */
function zoneAtNoon() {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

async function addDueNudges(ownerIds: string[]) {
  const zone = zoneAtNoon();
  await replicas.sql.query(
    `WITH trips AS (
       INSERT INTO "Trip" (id, "ownerId", name, "destinationCity", "countryCode", "startDate",
         "endDate", "timeZone", "departTime", "returnTime")
       SELECT gen_random_uuid(), owner, 'Trip', 'Tokyo', 'JP', $2::text, $2, $3, '08:00', '18:00'
       FROM unnest($1::uuid[]) owner, generate_series(1, ${TRIPS_EACH}) RETURNING id),
     switches AS (INSERT INTO "ReminderSetting" ("tripId", "dailyNudge") SELECT id, true FROM trips)
     INSERT INTO "Reminder" (id, "tripId", at)
     SELECT id || ':dailyNudge:' || $2, id, now() - interval '1 hour' FROM trips`,
    [ownerIds, dateAt(Date.now(), zone), zone],
  );
}

test('2,000 due reminders each reach the queue once, though a replica is killed sending them', async () => {
  const { first, second, sql } = replicas;
  const owners = await Promise.all(Array.from({ length: ACCOUNTS }, () => signUp(second.url)));
  for (const owner of owners) {
    const device = { installId: 'phone', pushToken: 'local', platform: 'android' };
    await owner.post('/devices', device).expect(201);
  }

  // Locking the queue holds both replicas in the middle of a batch, where a crash is worst.
  const gate = await sql.connect();
  try {
    await gate.query('BEGIN; LOCK "DeviceMessage" IN SHARE MODE');
    await addDueNudges(owners.map(owner => owner.id));
    const sending = `pg_stat_activity WHERE datname = current_database()
      AND wait_event_type = 'Lock' AND query LIKE 'INSERT%DeviceMessage%'`;
    await eventually(async () => expect(await count(sending)).toBe(2));
    await first.stop('SIGKILL');
  } finally {
    gate.release(true);
  }

  // The survivor leaves the dead replica's batch alone until its lease ends.
  await eventually(async () => expect(await count('"Reminder"')).toBe(50));
  expect(await count('"Reminder" WHERE "leasedUntil" IS NOT NULL')).toBe(50);
  await sql.query(`UPDATE "Reminder" SET "leasedUntil" = now()`);
  await eventually(async () => expect(await count('"Reminder"')).toBe(0));

  for (const owner of owners) {
    const queued = await owner.read('/devices/phone/messages');
    const trips = await owner.read('/trips');
    expect(queued).toHaveLength(TRIPS_EACH);
    expect(queued.map(({ tripId }) => tripId).sort()).toEqual(trips.map(({ id }) => id).sort());
  }
}, 120_000);
