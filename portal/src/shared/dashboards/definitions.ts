/** How each figure is defined, in a planner's words. */
export const DEFINITIONS = {
  'Open events':
    'Events that are not closed, acknowledged ones included. Their age is in calendar days at the site.',
  'Undelivered alerts':
    'Critical events that are not closed, and whose SMS and email have not reached every recipient.',
  'Rollers in service': 'Rollers in the register now, on conveyors that are not archived.',
  'Open faults':
    'Faults on rollers in service that no replacement or clearance has resolved, however old. Closing an event leaves its fault open.',
  Replacements:
    'Each roller that was changed. Voided replacements, and those logged twice and awaiting review, are left out.',
  'Early failures':
    'Rollers that lasted less than half their rated life and were not changed as a precaution, as a share of the replacements whose install date is known.',
  'High rate of change':
    'Stations whose changes in the last 90 days, today included, reach the site’s threshold. Rollers of one station changed on one day are one change. The period filter does not apply.',
  'Replacements along each conveyor':
    'Each conveyor is cut into 40 equal sections. The shade compares a section’s replacements per roller with the average of the conveyors shown.',
  'Fault types': 'Faults that reached the server in the period, open or resolved.',
  Failures:
    'Replacements for any reason but preventive, since records began, of rollers whose install date is known.',
  'Preventive replacements':
    'Rollers changed as a precaution. They count as having survived to that age, not as failures.',
  Survival:
    'The share of a part’s rollers that reach each age, from a Weibull fit to every life since records began, across the whole site. Running rollers count as having survived so far.',
  'B10 life': 'The age by which 1 roller in 10 has failed.',
  'Shape and scale':
    'The two Weibull parameters. A shape above 1 means that rollers wear out with age. The scale is the age by which 63% have failed.',
  'Likely range': 'The 95% confidence interval. It narrows as more failures are logged.',
  'Expected failures':
    'The chance of each running roller failing in the next 90 days, given its age, added up. A second failure in the same slot is not counted.',
} as const;

export type Term = keyof typeof DEFINITIONS;
