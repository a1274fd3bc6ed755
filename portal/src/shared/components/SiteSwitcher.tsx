import { useSearchParams } from 'react-router';

import { SITE_PARAMETER, useWorkspace } from '../session/workspace';
import { SelectMenu } from './SelectMenu';

export function SiteSwitcher() {
  const { site, sites } = useWorkspace();
  const [, setSearchParams] = useSearchParams();
  if (!site) return null;
  const options = sites
    .toSorted((first, second) => Number(!!first.archivedAt) - Number(!!second.archivedAt))
    .map(({ id, name, archivedAt }) => ({
      value: id,
      label: archivedAt ? `${name} (archived)` : name,
    }));
  return (
    <SelectMenu
      name="Site"
      value={site.id}
      options={options}
      // Drops the filters, which name the other site's conveyors.
      onChange={(siteId) => setSearchParams({ [SITE_PARAMETER]: siteId })}
    />
  );
}
