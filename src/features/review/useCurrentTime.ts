import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services/ServicesProvider';

/** Read again whenever the app returns to the foreground: the date or time zone may have changed. */
export function useCurrentTime(): Date {
  const services = useServices();
  const [currentTime, setCurrentTime] = useState(() => services.getCurrentTime());

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        setCurrentTime(services.getCurrentTime());
      }
    });
    return () => subscription.remove();
  }, [services]);

  return currentTime;
}
