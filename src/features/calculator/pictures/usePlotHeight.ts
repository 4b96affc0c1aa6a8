import { useWindowClass } from '../../../ui/layout/useWindowClass';

export function usePlotHeight(): number {
  return useWindowClass().isTablet ? 260 : 130;
}
