import { useViewability, type ViewToken } from '@legendapp/list/react-native';
import { createContext, type ReactNode, use, useCallback, useState } from 'react';

export const MESSAGE_VIEWABILITY = { id: 'message', viewAreaCoveragePercentThreshold: 0 };

const IsMessageInViewportContext = createContext(false);

/** Must be rendered inside a row of a list whose viewabilityConfig is MESSAGE_VIEWABILITY. */
export function MessageVisibility({ children }: { children: ReactNode }): ReactNode {
  const [isInViewport, setIsInViewport] = useState(false);
  const handleViewabilityChange = useCallback(({ isViewable }: ViewToken) => setIsInViewport(isViewable), []);
  useViewability(handleViewabilityChange, MESSAGE_VIEWABILITY.id);
  return <IsMessageInViewportContext value={isInViewport}>{children}</IsMessageInViewportContext>;
}

/** False for a row that the list renders ahead of the viewport, and for the copy of a bubble in its menu. */
export function useIsMessageInViewport(): boolean {
  return use(IsMessageInViewportContext);
}
