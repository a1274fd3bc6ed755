import type { Conveyor, Template } from '../../shared/api/types';
import type { InspectionRow } from '../../shared/database/schema';
import { compareNaturally } from '../../shared/utils/text';

export interface TemplateRowData {
  template: Template;
  draft: InspectionRow | null;
}

export interface ConveyorGroup {
  conveyor: Conveyor;
  rows: TemplateRowData[];
}

/**
 * A row for each draft, and for each template that has none. A draft keeps its row after its
 * template is retired or its conveyor archived, so that its answers stay within reach.
 */
export function groupByConveyor(
  conveyors: Conveyor[],
  templates: Template[],
  drafts: InspectionRow[],
): ConveyorGroup[] {
  const draftedTemplateIds = new Set(drafts.map((draft) => draft.template.id));
  const rows = [
    ...drafts.map((draft) => ({ template: draft.template, draft })),
    ...templates
      .filter((template) => !draftedTemplateIds.has(template.id))
      .map((template) => ({ template, draft: null })),
  ].sort((first, second) => compareNaturally(first.template.name, second.template.name));
  if (rows.length === 0) return [];

  const conveyorsById = new Map(
    [...drafts.map((draft) => draft.conveyor), ...conveyors].map((item) => [item.id, item]),
  );
  return [...conveyorsById.values()]
    .sort((first, second) => compareNaturally(first.code, second.code))
    .map((conveyor) => ({
      conveyor,
      rows: rows.filter((row) => row.template.conveyorId === conveyor.id),
    }));
}
