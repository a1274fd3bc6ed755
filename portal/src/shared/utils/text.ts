const collator = new Intl.Collator('en', { numeric: true });

/** Orders "CV-9" before "CV-10". */
export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}

export function formatNumber(value: number, fractionDigits = 0): string {
  return value.toLocaleString('en', {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

/** "1 event", "1,200 events". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Whether `fields` together contain every word of `search`. */
export function matchesSearch(search: string, fields: (string | null)[]): boolean {
  const text = fields.join(' ').toLowerCase();
  const words = search.toLowerCase().split(/\s+/);
  return words.every((word) => text.includes(word));
}

/** An imported conveyor is named by its code until it is renamed. */
export function getDistinctConveyorName(code: string, name: string): string | undefined {
  return name === code ? undefined : name;
}

export function formatConveyor(code: string, name: string): string {
  return getDistinctConveyorName(code, name) ? `${code} · ${name}` : code;
}
