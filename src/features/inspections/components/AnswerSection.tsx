import { Fragment, type ReactElement } from 'react';

import { RowCard } from '../../../shared/components/Card';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import type { AnswerItem } from '../answerItems';

interface AnswerSectionProps {
  label: string;
  items: AnswerItem[];
  renderRow: (item: AnswerItem) => ReactElement;
}

export function AnswerSection({ label, items, renderRow }: AnswerSectionProps) {
  if (items.length === 0) return null;
  return (
    <>
      <SectionLabel label={label} />
      <RowCard>
        {items.map((item) => (
          <Fragment key={item.question.id}>{renderRow(item)}</Fragment>
        ))}
      </RowCard>
    </>
  );
}
