import { useState } from 'react';

import { ActionSheet } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { Answers, Question } from '@/features/import/import.types';
import { missingColumns } from '@/features/import/reading/columns';
import { cutText } from '@/lib/cut-text';

const LONGEST_EXAMPLE = 40;

const FIELDS = [
  ['date', 'Date'],
  ['exercise', 'Exercise'],
  ['reps', 'Reps'],
  ['weight', 'Weight'],
  ['unit', 'Unit'],
  ['setCount', 'Number of sets'],
  ['session', 'Workout name'],
  ['kind', 'Set type'],
  ['rpe', 'RPE'],
  ['seconds', 'Seconds held'],
  ['setNotes', 'Notes']
] as const;

const CHOICES = {
  unit: {
    title: 'Which unit did you log in?',
    options: [
      ['Kilograms (kg)', { unit: 'kg' }],
      ['Pounds (lb)', { unit: 'lb' }]
    ]
  },
  dateOrder: {
    title: 'Which comes first in the dates?',
    options: [
      ['Day first', { dateOrder: 'day-first' }],
      ['Month first', { dateOrder: 'month-first' }]
    ]
  }
} as const;

interface QuestionProps<Asked = Question> {
  question: Asked;
  onAnswer: (answers: Answers) => void;
}

function ColumnsQuestion({
  question: { header, example, guess },
  onAnswer
}: QuestionProps<Extract<Question, { ask: 'columns' }>>) {
  const [columns, setColumns] = useState(guess);
  const [[field, label], setField] = useState<(typeof FIELDS)[number]>(
    FIELDS[0]
  );
  const [open, setOpen] = useState(false);
  // A column means one thing, so it leaves any field that it was guessed for.
  const choose = (column?: number) =>
    setColumns({
      ...Object.fromEntries(
        Object.entries(columns).filter(([, taken]) => taken !== column)
      ),
      [field]: column
    });
  const nameOf = (column: number) => header[column] || `Column ${column + 1}`;
  const missing = missingColumns(columns);

  return (
    <>
      <Text variant="heading">Which column is which?</Text>
      <Text tone="muted">
        A table of sets has a date, an exercise and reps. If this file lacks
        one, it can’t be imported.
      </Text>
      <ListCard>
        {FIELDS.map(each => {
          const column = columns[each[0]];
          const unset = missing.includes(each[0]) ? 'Choose' : 'None';
          return (
            <ListRow
              key={each[0]}
              title={each[1]}
              subtitle={cutText(example[column ?? -1] ?? '', LONGEST_EXAMPLE)}
              value={column === undefined ? unset : nameOf(column)}
              onPress={() => {
                setField(each);
                setOpen(true);
              }}
            />
          );
        })}
      </ListCard>
      <Button
        label="Continue"
        size="lg"
        disabled={missing.length > 0}
        onPress={() => onAnswer({ columns })}
      />
      <ActionSheet
        open={open}
        onClose={() => setOpen(false)}
        title={label}
        actions={[
          ...header.map((_, column) => ({
            label: nameOf(column),
            description: example[column],
            onPress: () => choose(column)
          })),
          { label: 'None', onPress: () => choose() }
        ]}
      />
    </>
  );
}

export function ImportQuestion({ question, onAnswer }: QuestionProps) {
  if (question.ask === 'columns')
    return <ColumnsQuestion question={question} onAnswer={onAnswer} />;
  const { title, options } = CHOICES[question.ask];
  return (
    <>
      <Text variant="heading">{title}</Text>
      <Text tone="muted">
        The file doesn’t say. It has, for example, {question.example}.
      </Text>
      <ListCard>
        {options.map(([label, answers]) => (
          <ListRow
            key={label}
            title={label}
            onPress={() => onAnswer(answers)}
          />
        ))}
      </ListCard>
    </>
  );
}
