import { t } from 'i18next';

import type { IconName } from '../../shared/components/Icon';
import type { LocalLog } from '../../shared/database/schema';
import type { Tone } from '../../shared/theme';
import { formatCalendarDate } from '../../shared/utils/dates';
import { joinParts } from '../../shared/utils/text';
import type { HistoryItem } from './history';
import { describeFault, SEVERITY_STYLES } from './status';

interface LogDescription {
  title: string;
  icon: IconName;
  tone: Tone;
  tag: { label: string; tone: Tone } | null;
  details: (string | null | false)[];
}

function getReplacementTag(log: LocalLog<'replacement'>): LogDescription['tag'] {
  if (log.voidedAt) return { label: t('idlers.history.voided'), tone: 'neutral' };
  if (log.hasConflict) return { label: t('idlers.history.conflict'), tone: 'critical' };
  return log.premature ? { label: t('idlers.premature'), tone: 'corrective' } : null;
}

function describeReplacement(log: LocalLog<'replacement'>): LogDescription {
  const { oldPartNumber, newPartNumber, serviceDays } = log;
  const days = serviceDays !== null && t('idlers.dayCount', { count: serviceDays });
  return {
    title: t('idlers.history.replaced'),
    icon: 'swap-horizontal',
    tone: 'neutral',
    tag: getReplacementTag(log),
    details: [
      joinParts(formatCalendarDate(log.replacedAt), days, t(`idlers.reasons.${log.reason}`)),
      log.reasonText,
      oldPartNumber !== newPartNumber &&
        t('idlers.history.partChange', { oldPartNumber, newPartNumber }),
      log.hasConflict && !log.voidedAt && t('idlers.history.conflictMessage'),
    ],
  };
}

/** A log in the user's words. */
export function describeLog({ log, faultState }: HistoryItem): LogDescription {
  if (log.kind === 'replacement') return describeReplacement(log);
  if (log.kind === 'clearance') {
    const title = t('idlers.kinds.clearance');
    return { title, icon: 'check', tone: 'ok', tag: null, details: [log.note] };
  }
  const isResolved = faultState === 'resolved';
  const { icon, tone } = SEVERITY_STYLES[log.severity];
  return {
    title: describeFault(log),
    icon,
    tone: isResolved ? 'neutral' : tone,
    tag: isResolved ? { label: t('idlers.history.resolved'), tone: 'ok' } : null,
    details: [log.comment],
  };
}
