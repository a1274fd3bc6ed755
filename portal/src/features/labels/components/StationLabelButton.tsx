import type { Schemas } from '../../../shared/api/types';
import { DownloadButton } from '../../../shared/components';
import { downloadLabels } from '../labelApi';

export function StationLabelButton({ station }: { station: Schemas['RegisterStation'] }) {
  const { conveyorId, code, position, archivedAt } = station;
  if (archivedAt) return null;
  const parameters = { fromStation: code, toStation: code, position, includeConveyor: false };
  return (
    <DownloadButton variant="default" download={() => downloadLabels(conveyorId, parameters)}>
      QR label
    </DownloadButton>
  );
}
