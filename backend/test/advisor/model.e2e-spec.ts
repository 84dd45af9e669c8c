import { Logger } from '@nestjs/common';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { MODEL_PATIENCE_MS } from '../../src/advisor/advisor';
import { advisorWith, NEVER, TRIPS } from './trips';

const says = content => response =>
  response.end(
    JSON.stringify({
      object: 'chat.completion',
      choices: [
        {
          index: 0,
          finish_reason: 'stop',
          message: {
            role: 'assistant',
            content: typeof content === 'string' ? content : JSON.stringify(content),
          },
        },
      ],
    }),
  );
const loading = response =>
  response
    .writeHead(503)
    .end('{"error":{"code":503,"message":"Loading model","type":"unavailable_error"}}');

let requests, respond, root, advisor;
/** Stands in for the chat-completions endpoint that llama.cpp and Ollama document. */
const server = createServer(async (request, response) => {
  if (request.method !== 'POST' || request.url !== '/v1/chat/completions') {
    return response.writeHead(404).end();
  }
  requests.push(await json(request));
  respond(response);
});

beforeAll(async () => {
  Logger.overrideLogger(false);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  root = `http://127.0.0.1:${server.address().port}`;
  advisor = advisorWith({ MODEL_URL: root, MODEL_NAME: 'small' });
});
beforeEach(() => {
  requests = [];
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

const WEATHER = 'What will the weather be like?';
const ask = (text = WEATHER, signal = NEVER) => advisor.answer(TRIPS.Paris, text, signal);

describe('answers', () => {
  it.each(['', '/', '/v1', '/v1/chat/completions'])('come from the model at "%s"', async path => {
    respond = says({ answered: true, text: ' Warm. ' });
    const atPath = advisorWith({ MODEL_URL: root + path, MODEL_NAME: 'small' });
    expect(await atPath.answer(TRIPS.Paris, WEATHER, NEVER)).toEqual({
      answered: true,
      text: 'Warm.',
    });
    expect(requests).toMatchObject([
      {
        model: 'small',
        stream: false,
        response_format: { type: 'json_schema', json_schema: { schema: { type: 'object' } } },
        messages: [
          { role: 'system', content: expect.stringMatching(/aged 9 and 4[^]*26 °C[^]*Eiffel/) },
          { role: 'user', content: WEATHER },
        ],
      },
    ]);
  });

  it.each([
    ['is loading', loading],
    ['hangs up', response => response.destroy()],
    ['is cut off', says('{"answered": true, "text": "It is')],
    ['says nothing', says({ answered: true, text: ' ' })],
    ['writes what cannot be stored', says({ answered: true, text: 'a\0b' })],
    ['makes up a price', says({ answered: true, text: 'Umbrellas cost €5.' })],
    ['gives a link', says({ answered: true, text: 'See https://example.com' })],
    ['declines', says({ answered: false, text: 'No idea.' })],
  ])('are built in when the model %s', async (_, behaviour) => {
    respond = behaviour;
    expect((await ask()).text).toMatch(/^Paris in July is typically/);
    expect(requests).toHaveLength(1);
  });

  it('are built in when the model is slow', async () => {
    const timers = jest.spyOn(globalThis, 'setTimeout');
    respond = () => timers.mock.calls.find(([, ms]) => ms === MODEL_PATIENCE_MS)[0]();
    expect((await ask()).text).toMatch(/^Paris in July is typically/);
  });

  it('stop when the caller gives up', async () => {
    const caller = new AbortController();
    respond = () => caller.abort(new Error('gave up'));
    await expect(ask(WEATHER, caller.signal)).rejects.toThrow('gave up');
  });

  it.each([
    'Do we need a visa?',
    'Do we need a visa if we pop over to Andorra by hired campervan?',
    'Is it safe?',
    'How much are tickets?',
  ])('to "%s" are never left to the model', async question => {
    await ask(question);
    expect(requests).toEqual([]);
  });
});

describe('plans', () => {
  const date = '2027-07-12';
  const request = {
    dates: [date],
    seed: 1,
    existing: [
      { date: '2027-07-11', part: 'morning', title: 'Eiffel Tower with Matilda', kept: true },
      { date, part: 'morning', title: 'A lie-in', kept: false },
    ],
  };
  const slot = title => ({ title, notes: 'From the model.' });
  const day = (morning, on = date) => ({
    date: on,
    morning: slot(morning),
    afternoon: slot('Rest'),
    evening: slot('Early supper'),
  });

  it('come from the model, which hears no typed name', async () => {
    respond = says({ days: [day('Notre-Dame')] });
    expect(await advisor.plan(TRIPS.Paris, request, NEVER)).toEqual([day('Notre-Dame')]);
    expect(JSON.stringify(requests)).toContain('leave out: Eiffel Tower');
    expect(JSON.stringify(requests)).not.toContain('Matilda');
  });

  it.each([
    ['another date', day('Notre-Dame', '2027-07-13')],
    ['an empty title', day(' ')],
    ['too long a title', day('x'.repeat(81))],
    ['a sight that is planned already', day('Up the Eiffel Tower')],
    ['a sight unsuited to the youngest', day('The Louvre')],
    ['the day that it was to replace', day('A lie-in')],
  ])('are built in when the model gives %s', async (_, bad) => {
    respond = says({ days: [bad] });
    expect(await advisor.plan(TRIPS.Paris, request, NEVER)).toEqual(
      await advisorWith().plan(TRIPS.Paris, request, NEVER),
    );
  });
});
