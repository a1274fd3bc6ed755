import { TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';

import { EmailInput, FormDialog, PhoneInput } from '../../../shared/components';
import { useSite } from '../../../shared/session/workspace';
import { formatPhone } from '../../../shared/utils/phones';
import { showSuccess } from '../../../shared/utils/toasts';
import { createRecipient, type Recipient, updateRecipient } from '../recipientApi';

export function RecipientDialog(props: { recipient?: Recipient; onClose: () => void }) {
  const { recipient, onClose } = props;
  const site = useSite();
  const form = useForm({
    initialValues: {
      name: recipient?.name ?? '',
      phone: recipient?.phone ? formatPhone(recipient.phone) : '',
      email: recipient?.email ?? '',
    },
    validate: {
      name: isNotEmpty('Enter a name, such as Control room.'),
      email: (email, { phone }) =>
        `${email}${phone}`.trim() ? null : 'Enter a mobile number, an email, or both.',
    },
  });
  return (
    <FormDialog
      title={recipient ? 'Edit recipient' : 'Add recipient'}
      description="A recipient needs no account. Give a mobile number, an email, or both."
      form={form}
      submitLabel="Save"
      save={(body) =>
        recipient ? updateRecipient(recipient.id, body) : createRecipient(site.id, body)
      }
      errorFields={{ invalid_email: 'email', invalid_phone: 'phone' }}
      onSaved={({ name }) => showSuccess(`${name} saved`)}
      onClose={onClose}
    >
      <TextInput label="Name" maxLength={100} data-autofocus {...form.getInputProps('name')} />
      <PhoneInput label="Mobile" {...form.getInputProps('phone')} />
      <EmailInput {...form.getInputProps('email')} />
    </FormDialog>
  );
}
