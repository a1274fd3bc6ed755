import { Group, Text } from '@mantine/core';
import { mdiSwapHorizontal } from '@mdi/js';
import { Fragment, type KeyboardEvent, useState } from 'react';
import { Link } from 'react-router';

import type { Schemas } from '../../../shared/api/types';
import { Card } from '../../../shared/components';
import { CardMessage, DefinitionsButton, Legend } from '../../../shared/dashboards';
import { colors, heatColors } from '../../../shared/theme/theme';
import { formatChainage } from '../../../shared/utils/idlerLabels';
import { formatCount, formatNumber } from '../../../shared/utils/text';
import classes from './charts.module.css';
import type { HealthCardProps } from './types';

const LEVEL_COLORS = {
  None: colors.divider,
  'Below average': heatColors[0],
  Average: heatColors[1],
  '1.5× or more': heatColors[2],
  '3× or more': heatColors[3],
};

function describeSection(conveyorCode: string, section: Schemas['HeatSection']): string {
  const { startChainage, endChainage, replacementCount, rollerCount } = section;
  const range = `${formatNumber(startChainage, 1)} to ${formatChainage(endChainage)}`;
  const counts = `${formatCount(replacementCount, 'replacement')} on ${formatCount(rollerCount, 'roller')}`;
  const stations = formatCount(section.highRateStationCount, 'high-rate station');
  return `${conveyorCode}, ${range}: ${counts}${section.highRateStationCount ? `, ${stations}` : ''}`;
}

/** A strip is one tab stop, and the arrow keys move along it. */
function moveFocus({ key, currentTarget }: KeyboardEvent): void {
  const siblingsByKey: Record<string, Element | null> = {
    ArrowLeft: currentTarget.previousElementSibling,
    ArrowRight: currentTarget.nextElementSibling,
  };
  (siblingsByKey[key] as HTMLElement | null)?.focus();
}

export function HeatStripsCard(props: HealthCardProps) {
  return (
    <Card
      title="Replacements along each conveyor"
      action={
        <Group gap={8}>
          <Text size="sm" c="dimmed">
            Tail to head · darker is more
          </Text>
          <DefinitionsButton terms={['Replacements along each conveyor', 'Replacements']} />
        </Group>
      }
    >
      {props.health.earlyFailures.overall.replacementCount > 0 ? (
        <HeatStrips {...props} />
      ) : (
        <CardMessage icon={mdiSwapHorizontal}>
          No replacement was logged in this period. Try a longer one.
        </CardMessage>
      )}
    </Card>
  );
}

function HeatStrips({ health, links }: HealthCardProps) {
  const [readout, setReadout] = useState<string | null>(null);
  return (
    <>
      <div className={classes.strips} onMouseLeave={() => setReadout(null)}>
        {health.heatStrips.map(({ conveyorId, conveyorCode, length, sections }) => (
          <Fragment key={conveyorId}>
            <Text size="sm" fw={600} c="dimmed">
              {conveyorCode}
            </Text>
            <div className={classes.strip} role="toolbar" aria-label={conveyorCode}>
              {sections.map((section, index) => {
                const description = describeSection(conveyorCode, section);
                return (
                  <Link
                    key={index}
                    className={classes.section}
                    style={{ background: Object.values(LEVEL_COLORS)[section.level] }}
                    aria-label={description}
                    tabIndex={index === 0 ? 0 : -1}
                    onKeyDown={moveFocus}
                    onMouseEnter={() => setReadout(description)}
                    onFocus={() => setReadout(description)}
                    onBlur={() => setReadout(null)}
                    {...links.buildReplacementsLink({ conveyorId, section: String(index) })}
                  >
                    {section.highRateStationCount > 0 && <span className={classes.marker} />}
                  </Link>
                );
              })}
            </div>
            <Text size="xs" c="dimmed" ta="right">
              {formatNumber(length)} m
            </Text>
          </Fragment>
        ))}
      </div>
      <Group mt={12} gap="4px 14px" mih={22}>
        {readout ? (
          <Text size="sm" fw={600}>
            {readout}
          </Text>
        ) : (
          <>
            <Legend colors={LEVEL_COLORS} />
            <Group gap={4}>
              <span className={classes.marker} />
              <Text size="xs" c="dimmed">
                High-rate station
              </Text>
            </Group>
          </>
        )}
      </Group>
    </>
  );
}
