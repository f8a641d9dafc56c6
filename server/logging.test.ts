import fastify from 'fastify';
import { expect, test, vi } from 'vitest';

import { LOGGER_OPTIONS } from './logging';

test('an error is logged without the objects that a library attached to it', () => {
  const write = vi.fn();
  const { log } = fastify({ logger: { ...LOGGER_OPTIONS, stream: { write } } });
  const error = Object.assign(new Error('terminated'), { code: '57P01', client: { secretKey: 1 } });

  log.warn({ err: error });

  expect(JSON.parse(write.mock.calls[0][0]).err).toEqual({
    type: 'Error',
    message: 'terminated',
    code: '57P01',
    stack: error.stack,
  });
});
