import { useQuery } from '@tanstack/react-query';

import { fetchInspection } from '../../../shared/services/inspectionApi';
import { useCurrentUser, useSession } from '../../../shared/session/contexts';
import { buildAnswerItems } from '../answerItems';
import { inspectionKeys } from './inspectionKeys';
import { useLocalInspection } from './useLocalInspection';

/** The server's copy once there is one, which adds the events; until then this phone's. */
export function useInspectionDetail(inspectionId: string) {
  const { api } = useSession();
  const user = useCurrentUser();
  const local = useLocalInspection(inspectionId);
  const queueEntry = local.data?.queueEntry ?? null;
  const server = useQuery({
    queryKey: inspectionKeys.detail(inspectionId),
    queryFn: () => fetchInspection(api, inspectionId),
    enabled: local.data !== undefined && queueEntry === null,
  });

  function getDetail() {
    if (server.data) {
      return {
        ...server.data,
        items: buildAnswerItems(server.data.questions, server.data.answers),
      };
    }
    if (!local.data) return null;
    const { conveyor, template, ...inspection } = local.data.inspection;
    return {
      ...inspection,
      conveyorCode: conveyor.code,
      conveyorName: conveyor.name,
      templateName: template.name,
      templateVersion: template.version,
      technicianName: user.name,
      submittedAt: inspection.submittedAt ?? inspection.startedAt,
      items: local.data.items,
      events: [],
    };
  }

  return {
    detail: getDetail(),
    queueEntry,
    error: local.error ?? server.error,
    refetch: local.error ? local.refetch : server.refetch,
  };
}
