import { isNotEmpty, useForm } from '@mantine/form';
import { useQuery } from '@tanstack/react-query';

import { FormDialog } from '../../../shared/components';
import { useSite } from '../../../shared/session/workspace';
import { formatCount } from '../../../shared/utils/text';
import { showSuccess } from '../../../shared/utils/toasts';
import { getPartsQuery, matchUnknownPart, type UnknownPart } from '../catalogueApi';
import { PartSelect } from './PartSelect';

export function MatchPartDialog(props: { unknownPart: UnknownPart; onClose: () => void }) {
  const { partNumber: typedNumber, replacementCount } = props.unknownPart;
  const { data: parts = [] } = useQuery(getPartsQuery(useSite().id));
  const form = useForm({
    initialValues: { partNumber: null as string | null },
    validate: { partNumber: isNotEmpty('Choose the part that was fitted.') },
  });
  const part = parts.find(({ partNumber }) => partNumber === form.values.partNumber);
  return (
    <FormDialog
      title="Correct a part number"
      description={`“${typedNumber}” becomes the part that you choose, in ${formatCount(replacementCount, 'replacement')} and on the rollers. This cannot be undone.`}
      form={form}
      submitLabel="Correct"
      save={() => matchUnknownPart(part!.id, typedNumber)}
      onSaved={({ partNumber }) => showSuccess(`Corrected to ${partNumber}`)}
      onClose={props.onClose}
    >
      <PartSelect {...form.getInputProps('partNumber')} />
    </FormDialog>
  );
}
