import type { RecordKind } from '../../database/schema';
import { inspectionHandler } from './inspectionHandler';
import type { RecordHandler } from './RecordHandler';

export const recordHandlers: Record<RecordKind, RecordHandler> = {
  inspection: inspectionHandler,
};
