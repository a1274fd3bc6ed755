import {
  type Column,
  MissingValue,
  PersonAvatar,
  PhoneNumber,
  Pill,
  TextCell,
  TitleCell,
} from '../../../shared/components';
import type { Recipient } from '../recipientApi';

export const RECIPIENT_SORT_VALUES = {
  name: (recipient: Recipient) => recipient.name,
  source: (recipient: Recipient) => recipient.source,
};

export const RECIPIENT_COLUMNS: Column<Recipient, keyof typeof RECIPIENT_SORT_VALUES>[] = [
  {
    label: 'Name',
    sortKey: 'name',
    render: ({ name }) => <TitleCell title={name} leading={<PersonAvatar name={name} />} />,
  },
  { label: 'SMS', render: ({ phone }) => <PhoneNumber phone={phone} /> },
  {
    label: 'Email',
    render: ({ email }) =>
      email ? <TextCell>{email}</TextCell> : <MissingValue>No email</MissingValue>,
  },
  {
    label: 'Listed as',
    sortKey: 'source',
    isCompact: true,
    isSecondary: true,
    render: ({ source }) =>
      source === 'planner' ? (
        <Pill tone="info" label="Planner" />
      ) : (
        <Pill tone="neutral" label="Contact" />
      ),
  },
];
