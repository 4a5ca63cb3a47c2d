import { useViewability, type ViewToken } from '@legendapp/list/react-native';
import { createContext, type ReactNode, use, useCallback, useState } from 'react';

const IsMessageInViewportContext = createContext(false);

/** Must be rendered inside a row of the message list. */
export function MessageVisibility({ children }: { children: ReactNode }): ReactNode {
  const [isInViewport, setIsInViewport] = useState(false);
  useViewability(useCallback(({ isViewable }: ViewToken) => setIsInViewport(isViewable), []));
  return <IsMessageInViewportContext value={isInViewport}>{children}</IsMessageInViewportContext>;
}

/** False for a row that the list renders ahead of the viewport, and for the copy of a bubble in its menu. */
export function useIsMessageInViewport(): boolean {
  return use(IsMessageInViewportContext);
}
