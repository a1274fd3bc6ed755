import { NumberInput, SimpleGrid, TextInput } from '@mantine/core';
import { isInRange, isNotEmpty, useForm } from '@mantine/form';

import { FormDialog, Notice } from '../../../shared/components';
import { useSite } from '../../../shared/session/workspace';
import { formatCount, formatNumber } from '../../../shared/utils/text';
import { showSuccess } from '../../../shared/utils/toasts';
import { createPart, type Part, type UnknownPart, updatePart } from '../catalogueApi';

const WHOLE_NUMBER = { allowDecimal: false, allowNegative: false, hideControls: true };

const isUpTo = (max: number) =>
  isInRange({ min: 1, max }, `Enter a number from 1 to ${formatNumber(max)}.`);

interface Props {
  part?: Part;
  /** Adopts it. The form starts with the specification of the part that it replaced. */
  unknownPart?: UnknownPart;
  onClose: () => void;
}

export function PartDialog({ part, unknownPart, onClose }: Props) {
  const site = useSite();
  const source = part ?? unknownPart;
  const form = useForm({
    initialValues: {
      partNumber: source?.partNumber ?? '',
      itemNumber: part?.itemNumber ?? '',
      diameterMm: source?.diameterMm ?? '',
      lengthMm: source?.lengthMm ?? '',
      bearing: source?.bearing ?? '',
      ratedLifeDays: source?.ratedLifeDays ?? '',
    },
    validate: {
      partNumber: isNotEmpty('Enter the part number.'),
      diameterMm: isUpTo(2000),
      lengthMm: isUpTo(10_000),
      bearing: isNotEmpty('Enter the bearing.'),
      ratedLifeDays: isUpTo(36_500),
    },
  });

  function savePart(values: typeof form.values) {
    const body = {
      ...values,
      itemNumber: values.itemNumber.trim() || null,
      diameterMm: Number(values.diameterMm),
      lengthMm: Number(values.lengthMm),
      ratedLifeDays: Number(values.ratedLifeDays),
    };
    return part ? updatePart(part.id, body) : createPart(site.id, body);
  }

  return (
    <FormDialog
      title={part ? 'Edit part' : 'Add part'}
      description={
        unknownPart &&
        `These values are from ${unknownPart.replacedPartNumber}, which it replaced. Check them against the new part.`
      }
      form={form}
      submitLabel="Save"
      save={savePart}
      errorFields={{ part_number_in_use: 'partNumber' }}
      onSaved={({ partNumber }) => showSuccess(`${partNumber} saved`)}
      onClose={onClose}
    >
      <SimpleGrid cols={2}>
        <TextInput
          label="Part number"
          maxLength={40}
          readOnly={Boolean(unknownPart)}
          data-autofocus
          {...form.getInputProps('partNumber')}
        />
        <TextInput
          label="Site item number"
          placeholder="Optional"
          maxLength={40}
          {...form.getInputProps('itemNumber')}
        />
        <NumberInput
          label="Diameter (mm)"
          {...WHOLE_NUMBER}
          {...form.getInputProps('diameterMm')}
        />
        <NumberInput label="Length (mm)" {...WHOLE_NUMBER} {...form.getInputProps('lengthMm')} />
        <TextInput label="Bearing" maxLength={40} {...form.getInputProps('bearing')} />
        <NumberInput
          label="Rated life (days)"
          {...WHOLE_NUMBER}
          {...form.getInputProps('ratedLifeDays')}
        />
      </SimpleGrid>
      {part && part.rollerCount > 0 && (
        <Notice tone="info">
          Changes apply to the {formatCount(part.rollerCount, 'roller')} with this part.
        </Notice>
      )}
    </FormDialog>
  );
}
