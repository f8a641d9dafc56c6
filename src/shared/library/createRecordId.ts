import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

const ID_LENGTH = 21;

/** Hermes has no global `crypto`, so nanoid takes its random bytes from expo-crypto. */
export const createRecordId: () => string = customRandom(urlAlphabet, ID_LENGTH, (byteCount) =>
  getRandomValues(new Uint8Array(byteCount)),
);
