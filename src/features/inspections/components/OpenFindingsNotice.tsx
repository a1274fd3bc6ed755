import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { OUTCOME_ICONS } from '../../../shared/components/statusPills';
import { Text } from '../../../shared/components/Text';
import { useNow } from '../../../shared/hooks/useNow';
import { useSiteTimezone } from '../../../shared/hooks/useSites';
import { radius, tones } from '../../../shared/theme';
import { joinParts } from '../../../shared/utils/text';
import { formatNearDay } from '../dueText';
import type { KnownFinding } from '../openFindings';

// More would push the choices off a small screen.
const COLLAPSED_COUNT = 1;

export function OpenFindingsNotice({
  findings,
  siteId,
}: {
  findings: KnownFinding[];
  siteId: string;
}) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownFindings = isExpanded ? findings : findings.slice(0, COLLAPSED_COUNT);
  const hiddenCount = findings.length - shownFindings.length;
  return (
    <View style={styles.notice}>
      {shownFindings.map((finding, index) => (
        <FindingRow key={index} finding={finding} siteId={siteId} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          isCompact
          label={t('inspections.openFindings.showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

function FindingRow({ finding, siteId }: { finding: KnownFinding; siteId: string }) {
  const { t } = useTranslation();
  const { priority, stationCode: code, stationPosition: position, reportCount } = finding;
  const day = formatNearDay(Date.parse(finding.reportedAt), useSiteTimezone(siteId), useNow());
  return (
    <ListRow leading={<Icon name={OUTCOME_ICONS[priority]} color={tones[priority].text} />}>
      <Text variant="label" color={tones.info.text}>
        {t(`inspections.openFindings.${finding.isPending ? 'pending' : 'open'}`, { day })}
      </Text>
      <Text variant="secondary">
        {joinParts(
          finding.choiceLabel,
          code && position && `${code} (${t(`idlers.positions.${position}`).toLowerCase()})`,
          reportCount > 1 && t('inspections.openFindings.reportCount', { count: reportCount }),
        )}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.card, backgroundColor: tones.info.background },
});
