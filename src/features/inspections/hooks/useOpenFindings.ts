import type { Question, Template } from '../../../shared/api/types';
import {
  INSPECTION_STATUS_TABLES,
  readInspectionStatus,
} from '../../../shared/database/repositories/inspectionStatusRepository';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';
import { type KnownFinding, selectOpenFindings } from '../openFindings';

/** One read serves every question, so the notice is drawn with its question and moves nothing. */
export function useOpenFindings(template: Template, question: Question): KnownFinding[] {
  const { data } = useLocalQuery({
    key: ['inspectionStatus', template.siteId],
    tables: INSPECTION_STATUS_TABLES,
    read: (queries) => readInspectionStatus(queries, template.siteId),
  });
  return data ? selectOpenFindings(data, template, question) : [];
}
