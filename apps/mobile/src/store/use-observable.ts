import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import type { BehaviorSubject, Observable } from 'rxjs';

/**
 * Returns the latest value of a memoized observable, or undefined before its first value. When the
 * observable is replaced, the previous value stays until the new one emits. An error is thrown to the error boundary.
 */
export function useObservable<Value>(observable: Observable<Value>): Value | undefined {
  const [state, setState] = useState<{ value?: Value } | { error: unknown }>({});
  useEffect(() => {
    const subscription = observable.subscribe({
      next: (value) => setState({ value }),
      error: (error: unknown) => setState({ error }),
    });
    return () => subscription.unsubscribe();
  }, [observable]);
  if ('error' in state) throw state.error;
  return state.value;
}

export function useSubjectValue<Value>(subject: BehaviorSubject<Value>): Value {
  const subscribeToSubject = useCallback(
    (onChange: () => void) => {
      const subscription = subject.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [subject],
  );
  return useSyncExternalStore(subscribeToSubject, () => subject.value);
}
