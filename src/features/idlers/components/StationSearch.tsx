import { memo, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import type { Conveyor } from '../../../shared/api/types';
import { fieldStyles } from '../../../shared/components/fields';
import { Icon } from '../../../shared/components/Icon';
import { Select } from '../../../shared/components/Select';
import type { SelectOption } from '../../../shared/components/SelectOptionRow';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import type { StationState } from '../../../shared/database/schema';
import { useTextLayout } from '../../../shared/hooks/useTextLayout';
import { colors, spacing, touchTarget, typography } from '../../../shared/theme';
import { describeError } from '../../../shared/utils/describeError';
import { formatStationLocation } from '../../../shared/utils/idlerText';
import { joinParts } from '../../../shared/utils/text';
import { useStationSearch } from '../hooks/useStations';
import { findWorstFault, getFaultName } from '../status';
import { BarButton } from './CompactBar';
import { SetGlyph } from './SetDrawing';

const MAX_INPUT_LENGTH = 100;

interface StationSearchProps {
  conveyor: Conveyor;
  onSelect: (station: StationState) => void;
  isCompact?: boolean;
  /** Replaces the search bar as the control that opens the search. */
  renderTrigger?: (open: () => void) => ReactNode;
}

function buildOption(station: StationState, hasGlyph: boolean): SelectOption<string> {
  const fault = findWorstFault(station);
  return {
    value: station.id,
    label: station.code,
    description: joinParts(formatStationLocation(station), fault && getFaultName(fault)),
    leading: hasGlyph && <SetGlyph rollers={station.rollers} />,
  };
}

export function StationSearch(props: StationSearchProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'idlers.search' });
  const { id, code } = props.conveyor;
  const [input, setInput] = useState('');
  const { data: stations, error, isPlaceholderData } = useStationSearch(id, input);
  const hasNoMatch = input.trim() !== '' && !isPlaceholderData && stations?.length === 0;
  const emptyMessage = hasNoMatch ? t('noMatch', { code, input }) : t('hint');
  return (
    <SearchMenu
      {...props}
      stations={stations}
      emptyMessage={error ? describeError(error) : emptyMessage}
      onChangeInput={setInput}
    />
  );
}

interface SearchMenuProps extends StationSearchProps {
  stations: StationState[] | undefined;
  emptyMessage: string;
  onChangeInput: (input: string) => void;
}

/** Memoised, with an uncontrolled field, so that a keystroke redraws nothing until its results. */
const SearchMenu = memo(function SearchMenu(props: SearchMenuProps) {
  const { conveyor, stations, emptyMessage, isCompact, renderTrigger, onChangeInput } = props;
  const { t } = useTranslation('translation', { keyPrefix: 'idlers.search' });
  const { isStacked } = useTextLayout();
  const options = useMemo(
    () => (stations ?? []).map((station) => buildOption(station, !isStacked)),
    [stations, isStacked],
  );

  function selectStation(stationId: string) {
    const station = stations?.find(({ id }) => id === stationId);
    if (station) props.onSelect(station);
  }

  const field = (
    <View style={[fieldStyles.field, styles.openField]}>
      {!isStacked && <Icon name="magnify" color={colors.primary} />}
      <TextInput
        autoFocus
        aria-label={t('label')}
        placeholder={t('label')}
        placeholderTextColor={colors.placeholder}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_INPUT_LENGTH}
        onChangeText={onChangeInput}
        style={styles.input}
      />
    </View>
  );

  return (
    <Select
      label={t('title', { code: conveyor.code })}
      value={null}
      search={{ field, emptyMessage, onClose: () => onChangeInput('') }}
      options={options}
      onChange={selectStation}
      renderTrigger={(open) =>
        renderTrigger ? (
          renderTrigger(open)
        ) : isCompact ? (
          <BarButton icon="magnify" label={t('open')} onPress={open} />
        ) : (
          <Touchable aria-label={t('open')} onPress={open} style={fieldStyles.field}>
            {!isStacked && <Icon name="magnify" />}
            <Text color={colors.placeholder}>{t('label')}</Text>
          </Touchable>
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  openField: { margin: spacing.md, paddingVertical: 0, borderColor: colors.primary },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget.minimum,
    color: colors.text,
  },
});
