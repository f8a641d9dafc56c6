import { mixed, number, string, type MixedSchema, type NumberSchema } from 'yup';

import { MAX_BPM, MIN_BPM, roundBpm } from '../music/tempo';

export const MAX_NAME_LENGTH = 60;
const MAX_ID_LENGTH = 64;
export const MAX_ORDER = 2 ** 31 - 1;

/** PostgreSQL stores neither NUL nor a lone surrogate, which is all that the `u` flag matches. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

interface NumberRange {
  min: number;
  max: number;
}

type NameError = 'empty' | 'tooLong' | 'invalidCharacter';

/** Validates a record name. Its length is counted in code points, after trimming. */
export function findNameError(name: string): NameError | null {
  const codePointCount = Array.from(name.trim()).length;
  if (codePointCount === 0) return 'empty';
  if (codePointCount > MAX_NAME_LENGTH) return 'tooLong';
  return UNSTORABLE_CHARACTER.test(name) ? 'invalidCharacter' : null;
}

export function createEnumSchema<Value extends string | number>(
  values: readonly Value[],
): MixedSchema<Value> {
  return mixed<Value>().oneOf(values).required();
}

export function createIntegerSchema({ min, max }: NumberRange): NumberSchema<number> {
  return number().required().integer().min(min).max(max);
}

export function createTenthsSchema({ min, max }: NumberRange): NumberSchema<number> {
  return number()
    .required()
    .min(min)
    .max(max)
    .test(
      'tenths',
      '${path} must have at most one decimal place',
      (value) => value === roundBpm(value),
    );
}

export const bpmSchema = createTenthsSchema({ min: MIN_BPM, max: MAX_BPM });

export const orderSchema = createIntegerSchema({ min: -MAX_ORDER, max: MAX_ORDER });

export const idSchema = string()
  .required()
  .max(MAX_ID_LENGTH)
  .test(
    'storable',
    '${path} must not contain NUL or a lone surrogate',
    (id) => !UNSTORABLE_CHARACTER.test(id),
  );

export const nameSchema = string()
  .defined()
  .test(
    'name',
    `\${path} must be trimmed, 1 to ${MAX_NAME_LENGTH} code points long, and free of NUL and lone surrogates`,
    (name) => name === name.trim() && findNameError(name) === null,
  );

export const timestampSchema = string()
  .required()
  .test(
    'timestamp',
    '${path} must be a UTC timestamp such as 2027-01-31T09:30:00.000Z',
    (text) => TIMESTAMP_PATTERN.test(text) && new Date(text).toJSON() === text,
  );
