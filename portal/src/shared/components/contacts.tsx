import { Avatar, Text, TextInput, type TextInputProps } from '@mantine/core';

import { formatPhone } from '../utils/phones';

export function PersonAvatar({ name }: { name: string }) {
  return <Avatar name={name} color="brand" size={36} aria-hidden />;
}

export function MissingValue({ children }: { children: string }) {
  return (
    <Text span inherit c="dimmed">
      {children}
    </Text>
  );
}

export function PhoneNumber({ phone }: { phone: string | null }) {
  if (!phone) return <MissingValue>No phone</MissingValue>;
  return <span style={{ whiteSpace: 'nowrap' }}>{formatPhone(phone)}</span>;
}

export function PhoneInput(props: TextInputProps) {
  return (
    <TextInput
      type="tel"
      autoComplete="off"
      description="As you would dial it from the site. For another country, start with +."
      maxLength={40}
      {...props}
    />
  );
}

export function EmailInput(props: TextInputProps) {
  return <TextInput type="email" autoComplete="off" label="Email" maxLength={254} {...props} />;
}
