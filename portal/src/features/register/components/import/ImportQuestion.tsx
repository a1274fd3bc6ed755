import { Button, Stack } from '@mantine/core';
import { useState } from 'react';

import { Card, RadioCards } from '../../../../shared/components';
import type { ImportAnswers, ImportProblem } from '../../importApi';

type Question = Exclude<NonNullable<ImportProblem['question']>, 'columns'>;

const QUESTIONS = {
  sheet: {
    title: 'Which sheet is the register?',
    answerName: 'sheet',
    listOptions: (sheets: string[]) =>
      sheets.map((sheet) => ({
        value: sheet,
        label: sheet,
        description: 'Import this sheet only',
      })),
  },
  date_order: {
    title: 'How are the dates written?',
    answerName: 'dateOrder',
    listOptions: () => [
      { value: 'day_first', label: 'Day first', description: '03/04/2025 is 3 April 2025' },
      { value: 'month_first', label: 'Month first', description: '03/04/2025 is 4 March 2025' },
    ],
  },
  decimal_mark: {
    title: 'How are the chainages written?',
    answerName: 'decimalMark',
    listOptions: () => [
      {
        value: 'point',
        label: 'Decimal point',
        description: '1.250 is just over a metre; 1,250 is over a kilometre',
      },
      {
        value: 'comma',
        label: 'Decimal comma',
        description: '1,250 is just over a metre; 1.250 is over a kilometre',
      },
    ],
  },
} satisfies Record<Question, { answerName: keyof ImportAnswers; [name: string]: unknown }>;

interface Props {
  question: Question;
  problem: ImportProblem;
  onAnswer: (answers: ImportAnswers) => void;
}

export function ImportQuestion({ question, problem, onAnswer }: Props) {
  const { title, answerName, listOptions } = QUESTIONS[question];
  const [answer, setAnswer] = useState<string | null>(null);
  return (
    <Card title={title} description={problem.detail}>
      <Stack maw={520}>
        <RadioCards
          aria-label={title}
          options={listOptions(problem.options)}
          value={answer}
          onChange={setAnswer}
        />
        <Button
          disabled={answer === null}
          mr="auto"
          onClick={() => onAnswer({ [answerName]: answer })}
        >
          Continue
        </Button>
      </Stack>
    </Card>
  );
}
