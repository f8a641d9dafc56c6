import type { PropsWithChildren, ReactNode } from 'react';

import { CuesContext } from '@/features/cues';
import { PlaybackContext } from '@/features/playback';
import { PremiumContext } from '@/features/premium';
import { SyncContext } from '@/features/sync';
import { TrainerConfigContext } from '@/features/trainer';
import { DeviceStatusContext } from '@/shared/device/deviceStatus';
import { LibraryContext } from '@/shared/library/libraryStore';
import { NoticesContext } from '@/shared/notices/noticeStore';
import { SettingsContext } from '@/shared/settings/settingsStore';

import type { Stores } from './createStores';

export function StoreProviders({
  stores,
  children,
}: PropsWithChildren<{ stores: Stores }>): ReactNode {
  return (
    <NoticesContext value={stores.notices}>
      <DeviceStatusContext value={stores.deviceStatus}>
        <SettingsContext value={stores.settings}>
          <PremiumContext value={stores.premium}>
            <LibraryContext value={stores.library}>
              <TrainerConfigContext value={stores.trainerConfig}>
                <PlaybackContext value={stores.playback}>
                  <SyncContext value={stores.sync}>
                    <CuesContext value={stores.cues}>{children}</CuesContext>
                  </SyncContext>
                </PlaybackContext>
              </TrainerConfigContext>
            </LibraryContext>
          </PremiumContext>
        </SettingsContext>
      </DeviceStatusContext>
    </NoticesContext>
  );
}
