import { LoadState, type LoadStateProps } from './LoadState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** A whole screen whose data is still loading, or failed to load. */
export function LoadingScreen({ title, ...loadState }: LoadStateProps & { title: string }) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <LoadState {...loadState} />
    </Screen>
  );
}
