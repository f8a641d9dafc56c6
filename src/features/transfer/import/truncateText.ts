import { takeCodePoints } from '../parsing/normalizeText';

const MAX_CODE_POINT_COUNT = 120;

/** Shortens quoted input for display. A single line of a list may be megabytes long. */
export function truncateText(text: string): string {
  const prefix = takeCodePoints(text, MAX_CODE_POINT_COUNT);
  return prefix === text ? text : `${prefix}…`;
}
