import { Box, Group, Text, UnstyledButton } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import type { ReactNode } from 'react';

import { ActionMenu, IconTile, type MenuAction, OUTCOMES, Pill } from '../../../shared/components';
import { formatCount } from '../../../shared/utils/text';
import { isComplete, type Question } from '../questions';
import classes from './builder.module.css';
import { QuestionFields } from './QuestionFields';

interface Props {
  question: Question;
  number: number;
  handle: ReactNode;
  actions: MenuAction[];
  isSelected: boolean;
  showsErrors: boolean;
  onToggle: () => void;
  onChange: (changes: Partial<Question>) => void;
}

export function QuestionCard({ number, handle, actions, isSelected, onToggle, ...fields }: Props) {
  const { question, showsErrors } = fields;
  const outcomes = new Set(question.choices.map(({ outcome }) => outcome));
  const summary = [
    question.section,
    question.required ? 'Required' : 'Optional',
    formatCount(question.choices.length, 'choice'),
  ];
  return (
    <div
      id={`question-${question.id}`}
      role="group"
      aria-label={`Question ${number}`}
      className={classes.question}
      data-selected={isSelected || undefined}
    >
      <div className={classes.questionHeader}>
        {handle}
        <UnstyledButton className={classes.summary} aria-expanded={isSelected} onClick={onToggle}>
          <span className={classes.number}>{number}</span>
          <Box flex={1} miw={0}>
            <Text size="sm" fw={600} c={question.text ? undefined : 'dimmed'}>
              {question.text || 'New question'}
            </Text>
            <Text size="xs" c="dimmed">
              {summary.filter(Boolean).join(' · ')}
            </Text>
          </Box>
          {showsErrors && !isComplete(question) ? (
            <Pill tone="critical" icon={mdiAlertCircleOutline} label="Incomplete" />
          ) : (
            <Group gap={4} className={classes.outcomeIcons}>
              {[...outcomes].map((outcome) => (
                <IconTile key={outcome} icon={OUTCOMES[outcome].icon} tone={outcome} size={26} />
              ))}
            </Group>
          )}
        </UnstyledButton>
        <ActionMenu subject={`question ${number}`} actions={actions} />
      </div>
      {isSelected && <QuestionFields {...fields} />}
    </div>
  );
}
