import { useRowsLink } from '../../shared/dashboards';
import type { HealthScope } from './healthApi';

type Filters = Record<string, string>;

/** Links to the rows behind a figure. `filters` narrow or override the page's scope. */
export function useHealthLinks(scope: HealthScope) {
  const { buildLink } = useRowsLink();
  const { conveyorId } = scope;
  return {
    buildReplacementsLink: (filters: Filters) =>
      buildLink('/idler-health/replacements', { ...scope, ...filters }),
    buildFaultsLink: (filters: Filters) =>
      buildLink('/idler-health/faults', { ...scope, ...filters }),
    stationsLink: buildLink('/idler-health/stations', { conveyorId }),
    registerLink: buildLink('/register', { conveyorId }),
  };
}

export type HealthLinks = ReturnType<typeof useHealthLinks>;
