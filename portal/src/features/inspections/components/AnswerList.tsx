import { Anchor, Group, Text } from '@mantine/core';
import { mdiMinusCircleOutline } from '@mdi/js';
import { Link } from 'react-router';

import {
  Comment,
  EventStatusPill,
  IconTile,
  OutcomePill,
  OUTCOMES,
  PhotoGallery,
} from '../../../shared/components';
import { describeStation } from '../../../shared/utils/idlerLabels';
import type { AnswerItem } from '../answerItems';
import classes from './AnswerList.module.css';

interface Props {
  items: AnswerItem[];
  /** Adds the status of each finding's event, and a link to it. */
  showsEvents?: boolean;
}

export function AnswerList({ items, showsEvents }: Props) {
  return (
    <ul className={classes.list}>
      {items.map(({ question, answer, choice, event }) => (
        <li key={question.id} className={classes.answer}>
          <IconTile
            icon={choice ? OUTCOMES[choice.outcome].icon : mdiMinusCircleOutline}
            tone={choice?.outcome ?? 'neutral'}
            size={34}
          />
          <div>
            <Text size="sm" c="dimmed">
              {question.order}. {question.text}
            </Text>
            <Text fw={600}>{choice?.label ?? 'Not answered (optional)'}</Text>
            {answer?.station && <Text size="sm">Station {describeStation(answer.station)}</Text>}
          </div>
          <Group gap={8} justify="end">
            {choice && <OutcomePill outcome={choice.outcome} />}
            {showsEvents && event && (
              <>
                <EventStatusPill status={event.status} />
                <Anchor component={Link} to={`/events/${event.id}`} size="sm" fw={600} ml={4}>
                  View event
                </Anchor>
              </>
            )}
          </Group>
          {answer?.comment && (
            <div className={classes.attachment}>
              <Comment>{answer.comment}</Comment>
            </div>
          )}
          {answer && answer.photoIds.length > 0 && (
            <div className={classes.attachment}>
              <PhotoGallery photoIds={answer.photoIds} />
            </div>
          )}
        </li>
      ))}
    </ul>
  );
}
