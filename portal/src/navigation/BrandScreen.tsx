import { Button, Loader, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useMatch, useRouteError } from 'react-router';

import { describeError } from '../shared/api/errors';
import logoUrl from '../shared/theme/logo.svg';
import classes from './layout.module.css';

/** Fills the window, in the look of the sign-in page. */
function BrandScreen({ children }: { children: ReactNode }) {
  return (
    <main className={classes.brandScreen}>
      <img src={logoUrl} alt="" width={88} height={88} />
      <p className={classes.productName}>Beltround</p>
      <p className={classes.tagline}>Conveyor inspections and idlers</p>
      {children}
    </main>
  );
}

export function LoadingScreen() {
  return (
    <BrandScreen>
      <Loader color="white" type="dots" role="status" aria-label="Loading" />
    </BrandScreen>
  );
}

interface MessageProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function MessageScreen({ title, message, actionLabel, onAction }: MessageProps) {
  return (
    <BrandScreen>
      <Stack className={classes.brandCard} gap={6}>
        <Title order={1}>{title}</Title>
        <Text c="dimmed">{message}</Text>
        <Button mt={18} size="lg" radius={16} onClick={onAction}>
          {actionLabel}
        </Button>
      </Stack>
    </BrandScreen>
  );
}

export function FailureScreen() {
  const error = useRouteError();
  if (useMatch('/auth/callback')) {
    return (
      <MessageScreen
        title="Sign-in did not finish"
        message="The sign-in took too long, or the connection was lost."
        actionLabel="Sign in again"
        onAction={() => location.replace(import.meta.env.BASE_URL)}
      />
    );
  }
  return (
    <MessageScreen
      title="The portal could not open"
      message={describeError(error)}
      actionLabel="Try again"
      onAction={() => location.reload()}
    />
  );
}
