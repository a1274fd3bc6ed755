import type { RecordKind } from '../../database/schema';
import { inspectionHandler } from './inspectionHandler';
import type { RecordHandler } from './RecordHandler';
import { rollerLogHandler } from './rollerLogHandler';

export const recordHandlers: Record<RecordKind, RecordHandler> = {
  inspection: inspectionHandler,
  fault: rollerLogHandler,
  clearance: rollerLogHandler,
  replacement: rollerLogHandler,
};
