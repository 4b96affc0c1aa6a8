import { createContext, useContext } from 'react';

export const DisplayScaleContext = createContext(1);

/** Above 1 inside a Screen that scales up on a tablet. Multiply drawing sizes by it. */
export function useDisplayScale(): number {
  return useContext(DisplayScaleContext);
}
