import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '../../../shared/api/types';
import { Chip } from '../../../shared/components/Chip';
import { ScanRow } from '../../../shared/components/ScanRow';
import { WrapRow } from '../../../shared/components/Stack';
import { OwnEventList } from '../../events';
import { ConveyorList } from '../components/ConveyorList';
import { HistoryList } from '../components/HistoryList';
import { type InspectSection, SectionTabs } from '../components/SectionTabs';

const HISTORY_KINDS = ['inspections', 'events'] as const;

export function InspectScreen({ site }: { site: Site }) {
  const { t } = useTranslation();
  const [section, setSection] = useState<InspectSection>('conveyors');
  const [historyKind, setHistoryKind] = useState<(typeof HISTORY_KINDS)[number]>('inspections');
  const sectionTabs = (
    <ScanRow isCompact>
      <SectionTabs selected={section} onSelect={setSection} />
    </ScanRow>
  );
  if (section === 'conveyors') return <ConveyorList siteId={site.id} header={sectionTabs} />;

  const header = (
    <>
      {sectionTabs}
      <WrapRow>
        {HISTORY_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={t(`inspections.history.${kind}`)}
            isSelected={kind === historyKind}
            onPress={() => setHistoryKind(kind)}
          />
        ))}
      </WrapRow>
    </>
  );
  const List = historyKind === 'inspections' ? HistoryList : OwnEventList;
  return <List site={site} header={header} />;
}
