import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_PUSH_RECORD_COUNT } from '@/shared/records/syncProtocol';

import { describeContract } from './support/contractSuite';
import { createIds, createPreset, createSetlist, createSetlists } from './support/records';
import { MAX_BODY_BYTES, MAX_PUSH_BODY_BYTES, MAX_RECORD_BYTES } from '../../server/limits';

const validRecord = createSetlist('valid');

function createRecordOfSize(id: string, byteCount: number) {
  const record = createSetlist(id, { padding: '' });
  return { ...record, padding: 'x'.repeat(byteCount - JSON.stringify(record).length) };
}

function expectInvalidRequest({ status, data }, expectedStatus: number, expectedMessage: string) {
  expect({ status, ...data }).toEqual({
    status: expectedStatus,
    code: 'invalidRequest',
    message: expect.stringContaining(expectedMessage),
  });
}

describeContract('malformed input', (context) => {
  function putRawBody(body: string, headers = {}) {
    return context.client.http.put('/sync', Buffer.from(body), {
      headers: { 'content-type': 'application/json', ...headers },
    });
  }

  test.each([
    ['', 'cannot be empty'],
    ['{"records": [', 'not valid JSON'],
    ['null', 'body must be object'],
    ['{}', "required property 'records'"],
    ['{"records": null}', 'records must be array'],
  ])('the push body %j is a 400', async (body, expectedMessage) => {
    expectInvalidRequest(await putRawBody(body), 400, expectedMessage);
  });

  test('a batch over the limit is a 400', async () => {
    const records = createSetlists('setlist', MAX_PUSH_RECORD_COUNT + 1);

    expectInvalidRequest(await putRawBody(JSON.stringify({ records })), 400, 'more than 500 items');
  });

  test('a push over the body limit is a 413 before its body is read', async () => {
    const response = await putRawBody('{', { 'content-length': MAX_PUSH_BODY_BYTES + 1 });

    expectInvalidRequest(response, 413, 'too large');
  });

  test('a media type other than JSON is a 415', async () => {
    const response = await putRawBody('{"records": []}', { 'content-type': 'text/plain' });

    expectInvalidRequest(response, 415, 'Media Type');
  });

  test.each([
    'since=',
    'since=yesterday',
    'since=%00',
    'since=2026-02-30T00:00:00.000Z',
    'since=2016-12-31T23:59:60.000Z',
    'since=2026-01-01T00:00:00Z&since=2026-01-02T00:00:00Z',
  ])('the query %s is a 400', async (query) => {
    expectInvalidRequest(await context.client.http.get(`/sync?${query}`), 400, 'since');
  });

  test('an undecodable path is a 400', async () => {
    expectInvalidRequest(await context.client.http.get('/sync%E0%A4%A'), 400, 'url');
  });

  test('an unknown route is a 404', async () => {
    const response = await context.client.http.get('/records');

    expect(response).toMatchObject({ status: 404, data: { code: 'notFound' } });
  });

  test.each([
    ['an unknown platform', { platform: 'web', receipt: 'dev-receipt:a' }, 400, 'platform'],
    ['no receipt', { platform: 'ios' }, 400, 'receipt'],
    ['a numeric receipt', { platform: 'ios', receipt: 1 }, 400, 'receipt must be string'],
    [
      'an oversized receipt',
      { platform: 'ios', receipt: 'x'.repeat(MAX_BODY_BYTES) },
      413,
      'large',
    ],
  ])('a session request with %s is refused', async (_title, body, status, expectedMessage) => {
    const response = await context.client.http.post('/auth/session', body);

    expectInvalidRequest(response, status, expectedMessage);
  });

  test.each([
    ['kind', 'playlist'],
    ['id', 'a\0b'],
    ['id', 'x'.repeat(65)],
    ['name', ''],
    ['name', 'half \ud83c'],
    ['deleted', null],
    ['order', null],
    ['order', 2 ** 31],
    ['bpm', '120'],
    ['bpm', 301],
    ['accents', ['accent']],
    ['updatedAt', '2026-02-30T00:00:00.000Z'],
  ])('a record with %s %j is rejected without blocking its batch', async (field, value) => {
    const records = [createPreset('invalid', { [field]: value }), validRecord];

    expect(await context.client.pushRecords(records)).toMatchObject([
      { status: 'rejected', reason: 'invalid', message: expect.stringContaining(field) },
      { status: 'applied' },
    ]);
    expect(await context.client.pullAllRecords()).toEqual([validRecord]);
  });

  test('a full batch of records at the size limit is applied', async () => {
    const ids = createIds('setlist', MAX_PUSH_RECORD_COUNT);

    const results = await context.client.pushRecords(
      ids.map((id) => createRecordOfSize(id, MAX_RECORD_BYTES)),
    );

    expect(results.filter(({ status }) => status === 'applied')).toHaveLength(ids.length);
  });

  test('a record over the size limit is rejected', async () => {
    const record = createRecordOfSize('a', MAX_RECORD_BYTES + 1);

    expect(await context.client.pushRecords([record])).toMatchObject([
      { kind: 'setlist', id: 'a', status: 'rejected', reason: 'tooLarge' },
    ]);
  });

  test('a deeply nested record is rejected', async () => {
    const nestedArray = '['.repeat(100_000) + ']'.repeat(100_000);

    const { data } = await putRawBody(`{"records": [{"kind": "setlist", "name": ${nestedArray}}]}`);

    expect(data.results).toMatchObject([{ status: 'rejected', reason: 'tooLarge' }]);
  });

  test('a __proto__ key is removed without blocking its batch', async () => {
    const recordJson = JSON.stringify(validRecord).replace('{', '{"__proto__": {"admin": true},');

    await putRawBody(`{"records": [${recordJson}]}`);

    expect(JSON.stringify(await context.client.pullAllRecords())).toBe(
      JSON.stringify([validRecord]),
    );
  });

  test('any JSON value, as a record or as one of its fields, gets a result', async () => {
    const fieldNames = fc.constantFrom(...Object.keys(createPreset('a')), 'unknownField');
    const jsonValues = fc.jsonValue({ stringUnit: 'binary' });
    const alteredPresets = fc
      .tuple(fieldNames, jsonValues)
      .map(([field, value]) => createPreset('a', { [field]: value }));

    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.oneof(jsonValues, alteredPresets), { minLength: 30 }),
        async (records) => {
          expect(await context.client.pushRecords(records)).toHaveLength(records.length);
        },
      ),
      { numRuns: 15 },
    );
  });
});
