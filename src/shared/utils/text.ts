export const MAX_COMMENT_LENGTH = 1000;

const DIGIT_RUN_PATTERN = /\d+/g;
const SORT_KEY_DIGIT_COUNT = 12;

/** "CV-101 · Daily walk". Empty parts are left out. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** An imported conveyor is named by its code until it is renamed. */
export function getDistinctConveyorName(code: string, name: string): string | undefined {
  return name === code ? undefined : name;
}

export function describeConveyor(record: { conveyorCode: string; conveyorName: string }): string {
  const { conveyorCode, conveyorName } = record;
  return joinParts(conveyorCode, getDistinctConveyorName(conveyorCode, conveyorName));
}

/** Sorts "CV-2" before "CV-10". */
export function getNaturalSortKey(text: string): string {
  return text
    .toLowerCase()
    .replace(DIGIT_RUN_PATTERN, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}

export function compareNaturally(first: string, second: string): number {
  return getNaturalSortKey(first).localeCompare(getNaturalSortKey(second));
}

/** Null for a record that was saved without a location. */
export function formatCoordinates({
  lat,
  lng,
}: Record<'lat' | 'lng', number | null>): string | null {
  return lat === null || lng === null ? null : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Those of `candidates` that contain `input`: first the ones that start with it. */
export function matchSuggestions(candidates: string[], input: string, maxCount: number): string[] {
  const searchText = input.trim().toLowerCase();
  if (searchText === '') return [];
  const matches = [...new Set(candidates)].filter(
    (candidate) => candidate !== input.trim() && candidate.toLowerCase().includes(searchText),
  );
  const isPrefixMatch = (candidate: string) => candidate.toLowerCase().startsWith(searchText);
  return [
    ...matches.filter(isPrefixMatch),
    ...matches.filter((match) => !isPrefixMatch(match)),
  ].slice(0, maxCount);
}
