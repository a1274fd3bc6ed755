import { queryOptions } from '@tanstack/react-query';

import { api, readAllPages, readBody } from '../api/client';
import { compareText } from '../utils/text';

export const accountQuery = queryOptions({
  queryKey: ['account'],
  queryFn: async () => {
    const user = await readBody(api.GET('/me'));
    if (user.role === 'technician') return { user, sites: [] };
    const sites = await readAllPages((query) => api.GET('/sites', { params: { query } }));
    return { user, sites: sites.sort((first, second) => compareText(first.name, second.name)) };
  },
});
