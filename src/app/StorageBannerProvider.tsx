import { useState, type ReactElement, type ReactNode } from 'react';

import { useStorage, useStorageValue } from '../storage/hooks';
import type { WriteFailure } from '../storage/writeQueue';
import { Banner, type BannerProps } from '../ui/feedback/Banner';
import { useAnnouncement } from '../ui/feedback/useAnnouncement';
import { ScreenBannerContext } from '../ui/layout/Screen';

function describeWriteFailure({ operation, cause, attemptCount }: WriteFailure): string {
  const couldNot = attemptCount > 1 ? 'still could not' : 'could not';
  if (operation === 'reset') {
    return `Your data ${couldNot} be erased from this device.`;
  }
  if (cause === 'diskFull') {
    return `Your changes ${couldNot} be saved: this device is full. Free some space.`;
  }
  if (cause === 'corrupt') {
    return `Your changes ${couldNot} be saved: the saved data is damaged. You can reset it in Review.`;
  }
  return `Your changes ${couldNot} be saved.`;
}

function useStorageNotice(): BannerProps | null {
  const { retryWrites } = useStorage();
  const writeFailure = useStorageValue(storage => storage.getWriteFailure());
  const isPersistent = useStorageValue(storage => storage.isPersistent());
  const hasSkippedRecords = useStorageValue(storage => storage.countSkippedProgressRecords() > 0);
  const [isSkipNoticeDismissed, setIsSkipNoticeDismissed] = useState(false);

  if (writeFailure !== null) {
    return {
      tone: 'danger',
      message: describeWriteFailure(writeFailure),
      action: { label: 'Retry', onPress: retryWrites },
    };
  }
  if (!isPersistent) {
    return {
      tone: 'info',
      message: 'Saving is off. What you do now lasts until you close the app.',
    };
  }
  if (hasSkippedRecords && !isSkipNoticeDismissed) {
    return {
      tone: 'info',
      message: 'Some saved progress could not be read and was skipped.',
      action: { label: 'OK', onPress: () => setIsSkipNoticeDismissed(true) },
    };
  }
  return null;
}

/** Gives every Screen the most urgent storage notice, if there is one. */
export function StorageBannerProvider({ children }: { children: ReactNode }): ReactElement {
  const notice = useStorageNotice();
  useAnnouncement(notice?.message);
  const banner = notice && <Banner {...notice} isAnnounced={false} />;
  return <ScreenBannerContext value={banner}>{children}</ScreenBannerContext>;
}
