import { useSiteDates } from '../../../shared/hooks/useSiteDates';
import { useSite } from '../../../shared/session/workspace';
import { formatCalendarDate } from '../../../shared/utils/dates';
import { useChangeOutFilters } from '../useChangeOutFilters';
import classes from './changeOut.module.css';

/** On paper only: what the list covers, and lines for the crew to sign. */
export function PrintHeader() {
  const { name } = useSite();
  const { conveyorSummary, parameters } = useChangeOutFilters();
  const today = formatCalendarDate(useSiteDates().getPastDate(0));
  const scope = parameters.includePastRatedLife ? 'Open faults and past rated life' : 'Open faults';
  return (
    <div className={classes.printHeader}>
      <p>
        <strong>{name}</strong> · {conveyorSummary} · {scope} · Printed {today}
        <br />
        Left and right are seen facing belt travel.
      </p>
      <span>Changed by</span>
      <span>Date</span>
      <span>Work order</span>
    </div>
  );
}
