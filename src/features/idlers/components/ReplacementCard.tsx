import { useTranslation } from 'react-i18next';

import type { Part } from '../../../shared/api/types';
import { AutocompleteInput } from '../../../shared/components/AutocompleteInput';
import { Card, Divider } from '../../../shared/components/Card';
import { CommentInput } from '../../../shared/components/CommentInput';
import { CheckboxField, FieldButton, LabelledField } from '../../../shared/components/fields';
import { Pill } from '../../../shared/components/Pill';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { Select } from '../../../shared/components/Select';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import type { LocalLog, ReplacementEntry } from '../../../shared/database/schema';
import { useNow } from '../../../shared/hooks/useNow';
import { useSiteTimezone } from '../../../shared/hooks/useSites';
import { useTextLayout } from '../../../shared/hooks/useTextLayout';
import { MAX_PART_NUMBER_LENGTH } from '../../../shared/rules/idlers';
import { tones } from '../../../shared/theme';
import { formatDayAndTime } from '../../../shared/utils/dates';
import { joinParts } from '../../../shared/utils/text';
import type { ReplacementItem } from '../replacementPlan';
import { describeFault } from '../status';
import { SpreadRow } from './SpreadRow';

const FREE_REASONS = ['failed', 'worn', 'preventive', 'other'] as const;

interface ReplacementCardProps {
  item: ReplacementItem;
  catalogue: Part[];
  onChange: (change: Partial<ReplacementEntry>) => void;
  onFaultTicked: (faultId: string, isTicked: boolean) => void;
}

/** The fields of one roller's replacement. */
export function ReplacementCard(props: ReplacementCardProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'idlers' });
  const { item } = props;
  // With large text, the fields need the width of the card's padding.
  const Container = useTextLayout().isStacked ? Stack : Card;
  const slot = t(`slots.${item.roller.slot}`);
  return (
    <>
      <SectionLabel label={t('replacement.rollerLabel', { slot })} />
      <Container>
        <ReasonFields {...props} />
        <PartNumberField {...props} />
        {!item.dateError && <Divider />}
        {!item.dateError && <ServiceLifePreview item={item} />}
      </Container>
    </>
  );
}

function ReasonFields({ item, onChange, onFaultTicked }: ReplacementCardProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'idlers' });
  const { roller, entry } = item;
  const timezone = useSiteTimezone(roller.siteId);
  const now = useNow();
  const describeOrigin = (fault: LocalLog<'fault'>) =>
    joinParts(formatDayAndTime(fault.loggedAt, timezone, now), fault.loggedByName);
  const options = [
    ...roller.openFaults.map((fault) => ({
      value: fault.id,
      label: t('replacement.faultReason', { fault: describeFault(fault) }),
      description: describeOrigin(fault),
    })),
    ...FREE_REASONS.map((reason) => ({ value: reason, label: t(`reasons.${reason}`) })),
  ];
  const selectedOption = options.find(({ value }) => value === (entry.faultId ?? entry.reason));

  function selectReason(value: string) {
    const reason = FREE_REASONS.find((freeReason) => freeReason === value);
    onChange(reason ? { reason, faultId: null } : { reason: 'fault', faultId: value });
  }

  const label = t('replacement.reason');
  return (
    <Stack gap="sm">
      <LabelledField label={label}>
        <Select
          label={label}
          options={options}
          value={selectedOption?.value ?? null}
          onChange={selectReason}
          renderTrigger={(open) => (
            <FieldButton
              label={label}
              value={selectedOption?.label ?? t('replacement.chooseReason')}
              isPlaceholder={!selectedOption}
              icon="chevron-down"
              onPress={open}
            />
          )}
        />
      </LabelledField>
      {entry.reason === 'other' && (
        <CommentInput
          kind="reason"
          label={t('replacement.reasonText')}
          placeholder={t('replacement.reasonTextPlaceholder')}
          value={entry.reasonText}
          onChangeText={(reasonText) => onChange({ reasonText })}
        />
      )}
      {roller.openFaults
        .filter((fault) => fault.id !== entry.faultId)
        .map((fault) => (
          <CheckboxField
            key={fault.id}
            label={t('replacement.resolves', { fault: describeFault(fault) })}
            description={describeOrigin(fault)}
            isChecked={item.resolvedFaultIds.includes(fault.id)}
            onChange={(isTicked) => onFaultTicked(fault.id, isTicked)}
          />
        ))}
    </Stack>
  );
}

function PartNumberField({ item, catalogue, onChange }: ReplacementCardProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'idlers' });
  const { roller, entry, part, newPartNumber } = item;
  const label = t('replacement.partNumber');
  return (
    <LabelledField label={label}>
      <AutocompleteInput
        label={label}
        value={entry.partNumber}
        maxLength={MAX_PART_NUMBER_LENGTH}
        candidates={[roller.partNumber, ...catalogue.map(({ partNumber }) => partNumber)]}
        suggestionIcon="tag-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={(partNumber) => onChange({ partNumber })}
      />
      {part && (
        <Text variant="secondary">
          {joinParts(
            t('dimensions', { diameterMm: part.diameterMm, lengthMm: part.lengthMm }),
            part.bearing,
            part.itemNumber && t('replacement.itemNumber', { value: part.itemNumber }),
          )}
        </Text>
      )}
      {!part && newPartNumber !== '' && (
        <Text variant="secondary" color={tones.corrective.text}>
          {t('replacement.unknownPart')}
        </Text>
      )}
    </LabelledField>
  );
}

function ServiceLifePreview({ item: { roller, serviceLife } }: { item: ReplacementItem }) {
  const { t } = useTranslation('translation', { keyPrefix: 'idlers' });
  const { serviceDays, premature } = serviceLife;
  const formatDays = (count: number) => ({ days: t('dayCount', { count }) });
  const [title, detail] =
    serviceDays === null
      ? [t('replacement.unknownLife'), t('replacement.unknownLifeDetail')]
      : [
          t('replacement.inService', formatDays(serviceDays)),
          t('replacement.ratedLife', formatDays(roller.ratedLifeDays)),
        ];
  return (
    <Stack gap="xs">
      <SpreadRow>
        <Text variant="title">{title}</Text>
        {premature && <Pill tone="corrective" icon="timer-alert-outline" label={t('premature')} />}
      </SpreadRow>
      <Text variant="secondary">{detail}</Text>
    </Stack>
  );
}
