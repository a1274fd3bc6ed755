import type { Schemas } from '../../shared/api/types';

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

/** "Australia/Perth" as "Perth". */
export function getTimezoneCity(name: string): string {
  return name.split('/').at(-1)!.replaceAll('_', ' ');
}

/** "Perth, Australia". */
export function formatTimezone({ name, countryCode }: Schemas['Timezone']): string {
  const city = getTimezoneCity(name);
  return countryCode ? `${city}, ${countryNames.of(countryCode)}` : city;
}
