import { Box, Button, Group, Progress, Text, UnstyledButton } from '@mantine/core';
import { mdiCameraOutline, mdiRadioboxBlank, mdiRadioboxMarked } from '@mdi/js';
import { useState } from 'react';

import { Icon, OUTCOMES } from '../../../shared/components';
import { colors } from '../../../shared/theme/theme';
import { type Content, OUTCOME_EFFECTS, type Question } from '../questions';
import classes from './PhonePreview.module.css';

interface Props {
  content: Content;
  conveyorCode: string;
  /** Null shows the first question. */
  questionId: string | null;
  onSelectQuestion: (questionId: string) => void;
}

/** The app's inspection step, drawn from `content`. */
export function PhonePreview({ content, conveyorCode, questionId, onSelectQuestion }: Props) {
  const { name, questions } = content;
  const index = Math.max(
    questions.findIndex(({ id }) => id === questionId),
    0,
  );
  const [previous, question, next] = [index - 1, index, index + 1].map((at) => questions[at]);
  const number = question ? index + 1 : 0;
  return (
    <section className={classes.phone} aria-label="Phone preview">
      <div className={classes.header}>
        <Text fw={700}>{conveyorCode}</Text>
        <Text fz={12}>{name}</Text>
        <Group gap={10} mt={10} wrap="nowrap">
          <Progress
            flex={1}
            size={6}
            value={(100 * number) / Math.max(questions.length, 1)}
            color={colors.onPrimary}
            bg={colors.headerTrack}
            aria-label="Progress"
          />
          <Text size="xs" fw={700}>
            {number}/{questions.length}
          </Text>
        </Group>
      </div>
      <div className={classes.body}>
        {question ? (
          <QuestionStep key={question.id} question={question} />
        ) : (
          <Text size="sm" c="dimmed" ta="center" my="auto">
            Add a question to see it here.
          </Text>
        )}
      </div>
      <div className={classes.footer}>
        <Button
          variant="default"
          radius={14}
          disabled={!previous}
          onClick={() => previous && onSelectQuestion(previous.id)}
        >
          Back
        </Button>
        <Button
          flex={1}
          radius={14}
          disabled={!next}
          onClick={() => next && onSelectQuestion(next.id)}
        >
          Next
        </Button>
      </div>
    </section>
  );
}

function QuestionStep({ question }: { question: Question }) {
  const [chosenId, setChosenId] = useState<string | null>(null);
  const caption = [question.section, question.required ? 'Required' : 'Optional'];
  return (
    <>
      <div>
        <Text fz={11} fw={600} c="dimmed" tt="uppercase" lts="0.04em">
          {caption.filter(Boolean).join(' · ')}
        </Text>
        <Text fz={19} fw={700} lh={1.25} my={4} c={question.text ? undefined : 'dimmed'}>
          {question.text || 'Your question'}
        </Text>
      </div>
      {question.choices.map(({ id, label, outcome }, index) => (
        <UnstyledButton
          key={id}
          className={classes.choice}
          data-tone={outcome}
          aria-pressed={id === chosenId}
          onClick={() => setChosenId(id)}
        >
          <Icon path={OUTCOMES[outcome].icon} size={22} />
          <Box flex={1} miw={0}>
            <Text size="sm" fw={600} c={label ? colors.text : 'dimmed'}>
              {label || `Choice ${index + 1}`}
            </Text>
            {id === chosenId && <Text fz={12}>{OUTCOME_EFFECTS[outcome]}</Text>}
          </Box>
          <Box c={id === chosenId ? undefined : colors.controlBorder} display="flex">
            <Icon path={id === chosenId ? mdiRadioboxMarked : mdiRadioboxBlank} />
          </Box>
        </UnstyledButton>
      ))}
      <div className={classes.field}>Add a comment</div>
      {question.allowPhoto && (
        <div className={classes.photoField}>
          <Icon path={mdiCameraOutline} />
          Add photo
        </div>
      )}
    </>
  );
}
