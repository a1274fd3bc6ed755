import { Button } from '@mantine/core';
import { mdiRecordCircleOutline } from '@mdi/js';
import { Link } from 'react-router';

import { Card, EmptyState } from '../components';
import { useIsAdmin } from '../session/workspace';

export function EmptyRegister() {
  const isAdmin = useIsAdmin();
  return (
    <Card>
      <EmptyState
        icon={mdiRecordCircleOutline}
        tone="neutral"
        title="No idlers are mapped here yet"
        message={`This page fills in once the idler register has rollers. ${
          isAdmin ? 'Import it from a spreadsheet.' : 'Ask your site administrator to import it.'
        }`}
        action={
          isAdmin && (
            <Button component={Link} to="/register">
              Open the idler register
            </Button>
          )
        }
      />
    </Card>
  );
}
