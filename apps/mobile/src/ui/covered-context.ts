import { createContext } from 'react';

/** True for the views underneath a lock screen or the call screen. They stay mounted, and must take no input. */
export const IsCoveredContext = createContext(false);
