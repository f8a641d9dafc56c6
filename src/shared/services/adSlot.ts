import type { ComponentType } from 'react';

export interface AdBannerProps {
  onLoad: () => void;
  onError: () => void;
}

export interface AdSlot {
  /** The ad vendor is initialised when this first mounts, and so never for premium users. */
  Banner: ComponentType<AdBannerProps>;
  /** Resolves to true where the user must be able to revisit their ad consent. */
  hasPrivacyOptions(): Promise<boolean>;
  showPrivacyOptions(): Promise<void>;
}
