import { ModalsProvider } from '@mantine/modals';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ScrollRestoration, useLoaderData } from 'react-router';

import { describeError, SessionEndedError } from '../shared/api/errors';
import { refreshQueries } from '../shared/api/queryClient';
import { accountQuery } from '../shared/services/accountApi';
import { getUserId, signInWithPopup, signOut, subscribeToSession } from '../shared/session/session';
import { LoadingScreen, MessageScreen } from './BrandScreen';
import { Layout } from './Layout';
import classes from './layout.module.css';
import { WorkspaceProvider } from './WorkspaceProvider';

/** Whether `userId` has been signed out, here or in another tab. */
function useHasSessionEnded(userId: string): boolean {
  const [hasEnded, setHasEnded] = useState(false);
  useEffect(() => {
    async function checkSession(): Promise<void> {
      const currentUserId = await getUserId();
      setHasEnded(currentUserId !== userId);
      // Nothing that the previous user loaded may stay on screen.
      if (currentUserId && currentUserId !== userId) location.reload();
    }
    return subscribeToSession(() => void checkSession());
  }, [userId]);
  return hasEnded;
}

export function SignedInRoot() {
  const hasSessionEnded = useHasSessionEnded(useLoaderData<string>());
  const { data: account, error, refetch } = useQuery(accountQuery);
  const isSignInNeeded = !account && error instanceof SessionEndedError;

  useEffect(() => {
    // The route's loader then leads to the sign-in page.
    if (isSignInNeeded) location.reload();
  }, [isSignInNeeded]);

  if (!account) {
    if (!error || isSignInNeeded) return <LoadingScreen />;
    return (
      <MessageScreen
        title="The portal could not open"
        message={describeError(error)}
        actionLabel="Try again"
        onAction={() => void refetch()}
      />
    );
  }
  if (account.user.role === 'technician') {
    return (
      <MessageScreen
        title="Your work is in the app"
        message="The portal is for planners and administrators. Open Beltround on your phone to inspect conveyors and log faults."
        actionLabel="Sign out"
        onAction={() => void signOut()}
      />
    );
  }
  return (
    <WorkspaceProvider {...account}>
      {hasSessionEnded && (
        <div className={classes.sessionCover}>
          <MessageScreen
            title="Your session has ended"
            message="Sign in again to carry on where you left off."
            actionLabel="Sign in again"
            // A closed popup leaves this screen as it is.
            onAction={() => void signInWithPopup().then(refreshQueries, console.warn)}
          />
        </div>
      )}
      {/* Hidden, not unmounted, so that unsaved work survives a new sign-in. */}
      <div hidden={hasSessionEnded}>
        <ModalsProvider>
          <Layout />
        </ModalsProvider>
      </div>
      {/* Every full page load has the key "default", whatever its address. */}
      <ScrollRestoration getKey={({ key, pathname }) => (key === 'default' ? pathname : key)} />
    </WorkspaceProvider>
  );
}
