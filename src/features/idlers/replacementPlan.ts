import type { Part } from '../../shared/api/types';
import type {
  LogDraft,
  LogForms,
  ReplacementEntry,
  RollerState,
} from '../../shared/database/schema';
import { calculateServiceLife, type DateError, findDateError } from '../../shared/rules/idlers';

type ReplacementForm = LogForms['replacement'];

export const BLANK_REPLACEMENT_FORM: ReplacementForm = {
  replacedAt: null,
  isWholeSet: false,
  untickedFaultIds: [],
  entries: {},
};

export interface ReplacementItem {
  roller: RollerState;
  entry: ReplacementEntry;
  /** Null for a number that the catalogue lacks. */
  part: Part | null;
  /** In the catalogue's spelling, when it has the part. */
  newPartNumber: string;
  /** The linked fault and the ticked ones. */
  resolvedFaultIds: string[];
  serviceLife: ReturnType<typeof calculateServiceLife>;
  dateError: DateError | null;
}

/** What a form would save, with its defaults filled in. The screen shows exactly this. */
export interface ReplacementPlan {
  replacedAt: string;
  untickedFaultIds: string[];
  items: ReplacementItem[];
}

function findPart(catalogue: Part[], partNumber: string): Part | null {
  return (
    catalogue.find((part) => part.partNumber === partNumber) ??
    catalogue.find((part) => part.partNumber.toLowerCase() === partNumber.toLowerCase()) ??
    null
  );
}

function buildEntry(
  roller: RollerState,
  form: ReplacementForm,
  defaultPartNumber: string,
): ReplacementEntry {
  const [worstFault] = roller.openFaults;
  const defaultReason = form.isWholeSet ? 'preventive' : null;
  const entry: ReplacementEntry = {
    reason: worstFault ? 'fault' : defaultReason,
    faultId: worstFault?.id ?? null,
    reasonText: '',
    partNumber: defaultPartNumber,
    ...form.entries[roller.id],
  };
  // A resumed draft can name a fault that has been resolved since.
  const isLinkStale = entry.faultId && !roller.openFaults.some(({ id }) => id === entry.faultId);
  return isLinkStale ? { ...entry, reason: null, faultId: null } : entry;
}

export function planReplacement(
  { rollerId, snapshot }: Pick<LogDraft, 'rollerId' | 'snapshot'>,
  form: ReplacementForm,
  catalogue: Part[],
  today: string,
): ReplacementPlan {
  const { rollers } = snapshot.station;
  const replacedAt = form.replacedAt ?? today;
  const chosenRoller = rollers.find(({ id }) => id === rollerId);
  // The chosen roller comes first, and others of the same part follow its new part number.
  const otherRollers = form.isWholeSet ? rollers.filter(({ id }) => id !== rollerId) : [];
  const items = [chosenRoller ?? [], otherRollers].flat().map((roller) => {
    const hasSamePart = roller.partNumber === chosenRoller?.partNumber;
    const chosenPartNumber = hasSamePart ? form.entries[rollerId]?.partNumber : undefined;
    const entry = buildEntry(roller, form, chosenPartNumber ?? roller.partNumber);
    const part = findPart(catalogue, entry.partNumber.trim());
    return {
      roller,
      entry,
      part,
      newPartNumber: part?.partNumber ?? entry.partNumber.trim(),
      resolvedFaultIds: roller.openFaults
        .map(({ id }) => id)
        .filter((id) => id === entry.faultId || !form.untickedFaultIds.includes(id)),
      serviceLife: calculateServiceLife(roller.installedAt, replacedAt, roller.ratedLifeDays),
      dateError: findDateError(roller.installedAt, replacedAt, today),
    };
  });
  return { replacedAt, untickedFaultIds: form.untickedFaultIds, items };
}

/** The first field that keeps the plan from being saved. */
export function findInvalidField({ items }: ReplacementPlan) {
  if (items.some(({ dateError }) => dateError)) return 'date';
  for (const { entry, newPartNumber } of items) {
    if (entry.reason === null) return 'reason';
    if (entry.reason === 'other' && entry.reasonText.trim() === '') return 'reasonText';
    if (newPartNumber === '') return 'partNumber';
  }
  return null;
}

export function listUnknownPartNumbers({ items }: ReplacementPlan): string[] {
  return [...new Set(items.filter(({ part }) => !part).map((item) => item.newPartNumber))];
}
