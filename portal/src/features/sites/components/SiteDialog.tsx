import { NumberInput, Select, TextInput } from '@mantine/core';
import { isInRange, isNotEmpty, useForm } from '@mantine/form';
import { useQuery } from '@tanstack/react-query';
import { useNavigate } from 'react-router';

import { describeError } from '../../../shared/api/errors';
import type { Site } from '../../../shared/api/types';
import { FormDialog } from '../../../shared/components';
import { SITE_PARAMETER } from '../../../shared/session/workspace';
import { compareText } from '../../../shared/utils/text';
import { showSuccess } from '../../../shared/utils/toasts';
import { createSite, timezonesQuery, updateSite } from '../siteApi';
import { formatTimezone } from '../timezones';

/** Edits `site`, or creates one and opens its set-up guide. */
export function SiteDialog({ site, onClose }: { site?: Site; onClose: () => void }) {
  const navigate = useNavigate();
  const { data: timezones = [], error: timezonesError, isPending } = useQuery(timezonesQuery);
  const form = useForm({
    initialValues: {
      name: site?.name ?? '',
      timezone: site?.timezone ?? '',
      observationStartDate: site?.observationStartDate ?? '',
      highRateThreshold: site?.highRateThreshold,
    },
    validate: {
      name: isNotEmpty('Enter the site’s name.'),
      timezone: isNotEmpty('Choose the city whose time the site keeps.'),
      highRateThreshold: site && isInRange({ min: 1, max: 90 }, 'Enter a number from 1 to 90.'),
    },
  });
  const options = timezones
    .map((timezone) => ({ value: timezone.name, label: formatTimezone(timezone) }))
    .sort((first, second) => compareText(first.label, second.label));

  return (
    <FormDialog
      title={site ? 'Edit site' : 'New site'}
      form={form}
      submitLabel={site ? 'Save' : 'Create site'}
      save={(values) => {
        const body = { ...values, observationStartDate: values.observationStartDate || null };
        return site ? updateSite(site.id, body) : createSite(body);
      }}
      onSaved={({ id, name }) => {
        showSuccess(`${name} saved`);
        if (!site) void navigate(`/setup?${SITE_PARAMETER}=${id}`);
      }}
      onClose={onClose}
    >
      <TextInput label="Name" maxLength={100} data-autofocus {...form.getInputProps('name')} />
      <Select
        // Select overwrites the typed text when its options arrive, so it takes input only then.
        key={String(isPending)}
        disabled={isPending}
        label="Timezone"
        placeholder="Search by city or country"
        description="Sets the times that everyone sees, and the country of local phone numbers."
        searchable
        selectFirstOptionOnChange
        nothingFoundMessage={
          timezonesError ? describeError(timezonesError) : 'Not listed. Try the country’s name.'
        }
        data={options}
        {...form.getInputProps('timezone')}
      />
      {site && (
        <TextInput
          type="date"
          label="Start of records"
          description="Every roller replacement since this day is logged in Beltround."
          {...form.getInputProps('observationStartDate')}
        />
      )}
      {site && (
        <NumberInput
          label="High rate of change"
          description="A station is flagged after this many changes in 90 days."
          allowDecimal={false}
          hideControls
          {...form.getInputProps('highRateThreshold')}
        />
      )}
    </FormDialog>
  );
}
