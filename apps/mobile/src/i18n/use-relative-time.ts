import { useSyncExternalStore } from 'react';
import { interval, share } from 'rxjs';
import { useServices } from '../shell/app-services';

const ticks = interval(20_000).pipe(share());

function subscribeToTicks(onTick: () => void): () => void {
  const subscription = ticks.subscribe(onTick);
  return () => subscription.unsubscribe();
}

/** Returns formatText(now), and renders again only when the passing of time changes that text. */
export function useRelativeTime(formatText: (now: number) => string): string {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => formatText(clock.now()));
}
