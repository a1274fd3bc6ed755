import { queryOptions } from '@tanstack/react-query';

import { api, readBody } from '../api/client';
import type { Schemas } from '../api/types';

export function getPhotoQuery(photoId: string, size: Schemas['PhotoSize']) {
  const params = { path: { photo_id: photoId }, query: { size } };
  return queryOptions({
    queryKey: ['photo', photoId, size],
    queryFn: () => readBody(api.GET('/photos/{photo_id}', { params, parseAs: 'blob' })),
    staleTime: 'static',
  });
}
