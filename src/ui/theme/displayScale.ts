import { createContext, useContext } from 'react';

export const DisplayScaleContext = createContext(1);

/** Above 1 inside a `presentation` Screen on a tablet. Multiply drawing sizes by it. */
export function useDisplayScale(): number {
  return useContext(DisplayScaleContext);
}
