import { Button, type ButtonProps } from '@mantine/core';
import { mdiChevronDown, mdiDownload, mdiPlus, mdiTrayArrowUp } from '@mdi/js';
import { Link } from 'react-router';

import type { Schemas } from '../../../../shared/api/types';
import { DropdownMenu, Icon, type MenuAction } from '../../../../shared/components';
import { useAction } from '../../../../shared/hooks/useAction';
import { useDialog } from '../../../../shared/hooks/useDialog';
import { useSite } from '../../../../shared/session/workspace';
import { IMPORT_PATH } from '../../paths';
import { exportRegister } from '../../stationApi';
import { NewStationDialog } from './NewStationDialog';
import { StationRangeDialog } from './StationRangeDialog';

interface MenuButtonProps extends ButtonProps {
  icon: string;
  actions: MenuAction[];
}

function MenuButton({ icon, actions, ...buttonProps }: MenuButtonProps) {
  return (
    <DropdownMenu actions={actions}>
      <Button
        variant="default"
        leftSection={<Icon path={icon} size={18} />}
        rightSection={<Icon path={mdiChevronDown} size={18} />}
        {...buttonProps}
      />
    </DropdownMenu>
  );
}

/** `conveyorId` is the list's filter: empty for the whole site. */
export function ExportMenu({ conveyorId }: { conveyorId: string }) {
  const site = useSite();
  const download = useAction({
    run: (format: Schemas['FileFormat']) =>
      exportRegister(site.id, { format, conveyorId: conveyorId || undefined }),
    failureTitle: 'Not downloaded',
  });
  const subject = conveyorId ? 'This conveyor' : 'Whole register';
  return (
    <MenuButton
      icon={mdiDownload}
      loading={download.isPending}
      actions={[
        { label: `${subject} as XLSX`, onClick: () => download.mutate('xlsx') },
        { label: `${subject} as CSV`, onClick: () => download.mutate('csv') },
      ]}
    >
      Export
    </MenuButton>
  );
}

export function AddMenu({ conveyorId }: { conveyorId: string }) {
  const dialog = useDialog<'station' | 'range'>();
  const dialogProps = { conveyorId, onClose: dialog.close };
  return (
    <>
      <MenuButton
        icon={mdiPlus}
        actions={[
          { label: 'One station', onClick: () => dialog.open('station') },
          { label: 'A range of stations', onClick: () => dialog.open('range') },
        ]}
      >
        Add
      </MenuButton>
      {dialog.subject === 'station' && <NewStationDialog {...dialogProps} />}
      {dialog.subject === 'range' && <StationRangeDialog {...dialogProps} />}
    </>
  );
}

export function ImportButton({ label }: { label: string }) {
  return (
    <Button
      component={Link}
      to={IMPORT_PATH}
      leftSection={<Icon path={mdiTrayArrowUp} size={18} />}
    >
      {label}
    </Button>
  );
}
