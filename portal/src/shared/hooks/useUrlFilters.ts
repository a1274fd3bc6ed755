import { useSearchParams } from 'react-router';

import { SITE_PARAMETER, useWorkspace } from '../session/workspace';

/** Turns a URL parameter into a value. A missing or invalid parameter gives the default. */
type FilterParser<Value extends string> = (parameter: string | null) => Value;

export const parseText: FilterParser<string> = (parameter) => parameter ?? '';

export const parseId: FilterParser<string> = (parameter) =>
  parameter && /^[1-9]\d{0,17}$/.test(parameter) ? parameter : '';

export const parseDate: FilterParser<string> = (parameter) =>
  parameter && /^\d{4}-\d\d-\d\d$/.test(parameter) && Date.parse(parameter) ? parameter : '';

/** The first of `values` is the default. */
export function createEnumParser<const Value extends string>(
  values: readonly [Value, ...Value[]],
): FilterParser<Value> {
  return (parameter) => values.find((value) => value === parameter) ?? values[0];
}

export type FilterValues<Parsers extends Record<string, FilterParser<string>>> = {
  [Name in keyof Parsers]: ReturnType<Parsers[Name]>;
};

/** Filters that live in the URL, beside the site, so that a link shows the same list. */
export function useUrlFilters<Parsers extends Record<string, FilterParser<string>>>(
  parsers: Parsers,
) {
  const [searchParams, setSearchParams] = useSearchParams();
  const { site } = useWorkspace();
  const entries = Object.entries(parsers);
  const filters = Object.fromEntries(
    entries.map(([name, parse]) => [name, parse(searchParams.get(name))]),
  ) as FilterValues<Parsers>;
  const defaults = Object.fromEntries(
    entries.map(([name, parse]) => [name, parse(null)]),
  ) as FilterValues<Parsers>;

  /** Also returns the list to its first page. */
  function setFilters(changes: Partial<FilterValues<Parsers>>): void {
    // Not `searchParams`, which lags behind an update that has not rendered yet.
    const parameters = new URLSearchParams(location.search);
    if (site) parameters.set(SITE_PARAMETER, site.id);
    for (const [name, value] of Object.entries(changes)) {
      if (value === defaults[name]) parameters.delete(name);
      else parameters.set(name, String(value));
    }
    setSearchParams(parameters, { replace: true, preventScrollReset: true });
  }

  return {
    filters,
    defaults,
    setFilters,
    isFiltered: entries.some(([name]) => filters[name] !== defaults[name]),
    resetFilters: () => setFilters(defaults),
  };
}

/** The filters as query parameters of a request. */
export function omitEmptyFilters<Filters extends Record<string, string>>(filters: Filters) {
  return Object.fromEntries(Object.entries(filters).filter(([, value]) => value !== '')) as {
    [Name in keyof Filters]?: Exclude<Filters[Name], ''>;
  };
}
