import { boolean, object, ValidationError, type Schema } from 'yup';

import { clickSettingsSchema, trainerConfigSchema } from './clickSchemas';
import {
  createEnumSchema,
  idSchema,
  nameSchema,
  orderSchema,
  timestampSchema,
} from './fieldSchemas';
import type { LibraryRecord } from './records';
import { SOUND_ROLES } from '../music/kits';

const commonFields = {
  id: idSchema,
  name: nameSchema,
  updatedAt: timestampSchema,
  deleted: boolean().required(),
};

const soundRefSchema = object({
  kitId: idSchema,
  role: createEnumSchema(SOUND_ROLES),
}).required();

const setlistSchema = object({ ...commonFields, order: orderSchema });

const presetSchema = clickSettingsSchema.shape({
  ...commonFields,
  setlistId: idSchema,
  trainer: trainerConfigSchema.nullable().defined(),
  order: orderSchema,
});

const customKitSchema = object({
  ...commonFields,
  builtIn: boolean().required().isFalse(),
  premium: boolean().required(),
  sounds: object({
    accent: soundRefSchema,
    normal: soundRefSchema,
    ghost: soundRefSchema,
  }).required(),
});

const SCHEMA_BY_KIND = new Map<unknown, Schema>([
  ['setlist', setlistSchema],
  ['preset', presetSchema],
  ['kit', customKitSchema],
]);

/**
 * Validates a record without coercion and keeps its unknown fields. `tempoUnit` is the only
 * optional field. Throws a `ValidationError` whose message names the invalid field.
 */
export function parseRecord(value: unknown): LibraryRecord {
  if (typeof value !== 'object' || value === null || !('kind' in value)) {
    throw new ValidationError('record must be an object with a kind');
  }
  const schema = SCHEMA_BY_KIND.get(value.kind);
  if (!schema) throw new ValidationError('kind must be one of: setlist, preset, kit');

  const record = value.kind === 'preset' ? { tempoUnit: 'quarter', ...value } : value;
  return schema.validateSync(record, { strict: true });
}
