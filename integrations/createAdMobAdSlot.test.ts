import { act, createElement } from 'react';
import { AdsConsent, MobileAds } from 'react-native-google-mobile-ads';
import { create } from 'react-test-renderer';
import { beforeEach, expect, test, vi } from 'vitest';

import { createAdMobAdSlot } from './createAdMobAdSlot';

vi.mock('react-native', () => ({ View: 'View', StyleSheet: { create: (styles) => styles } }));

vi.mock('react-native-google-mobile-ads', () => {
  const mobileAds = {
    initialize: vi.fn(),
    setAppMuted: vi.fn(),
    setAudioSessionIsApplicationManaged: vi.fn(),
  };
  return {
    AdsConsent: { gatherConsent: vi.fn(), getConsentInfo: vi.fn() },
    BannerAd: 'BannerAd',
    BannerAdSize: { BANNER: 'BANNER' },
    MobileAds: () => mobileAds,
  };
});

vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);
vi.stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true);

async function renderBanner(adSlot = createAdMobAdSlot('unit-1')) {
  const props = { onLoad: vi.fn(), onError: vi.fn() };
  const renderer = await act(async () => create(createElement(adSlot.Banner, props)));
  return { ...props, bannerAd: renderer.root.findAllByType('BannerAd')[0] };
}

beforeEach(() => {
  vi.resetAllMocks();
  AdsConsent.gatherConsent.mockResolvedValue({ canRequestAds: true });
});

test('calls nothing in the ad SDK until a banner mounts', () => {
  createAdMobAdSlot('unit-1');

  expect(AdsConsent.gatherConsent).not.toHaveBeenCalled();
  expect(MobileAds().initialize).not.toHaveBeenCalled();
});

test('requests a non-personalised banner after consent', async () => {
  const { bannerAd } = await renderBanner();

  expect(bannerAd.props).toMatchObject({
    unitId: 'unit-1',
    requestOptions: { requestNonPersonalizedAdsOnly: true },
  });
});

test('keeps ads muted and away from the audio session', async () => {
  await renderBanner();

  expect(MobileAds().setAudioSessionIsApplicationManaged).toHaveBeenCalledWith(true);
  expect(MobileAds().setAppMuted).toHaveBeenCalledWith(true);
});

test('collapses the slot without initialising the SDK when consent is missing', async () => {
  AdsConsent.gatherConsent.mockResolvedValue({ canRequestAds: false });

  const { bannerAd, onError } = await renderBanner();

  expect(bannerAd).toBeUndefined();
  expect(onError).toHaveBeenCalledOnce();
  expect(MobileAds().initialize).not.toHaveBeenCalled();
});

test('uses the stored consent when the consent service is unreachable', async () => {
  AdsConsent.gatherConsent.mockRejectedValue(new Error('offline'));
  AdsConsent.getConsentInfo.mockResolvedValue({ canRequestAds: true });

  expect((await renderBanner()).bannerAd).toBeDefined();
});

test('initialises the SDK once for any number of banners', async () => {
  const adSlot = createAdMobAdSlot('unit-1');

  await renderBanner(adSlot);
  await renderBanner(adSlot);

  expect(MobileAds().initialize).toHaveBeenCalledOnce();
});

test('tries again at the next banner after initialisation failed', async () => {
  const adSlot = createAdMobAdSlot('unit-1');
  MobileAds().initialize.mockRejectedValueOnce(new Error('internal error'));

  expect((await renderBanner(adSlot)).bannerAd).toBeUndefined();
  expect((await renderBanner(adSlot)).bannerAd).toBeDefined();
});
