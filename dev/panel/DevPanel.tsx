import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { DocumentStorage } from '@/shared/storage/documentStorage';

import { PanelButton, PanelSection, PanelSwitch } from './PanelControls';
import { StoreSection } from './StoreSection';
import { SyncSection } from './SyncSection';
import { seedSampleLibrary } from '../prepareInstall';
import { simulateInterruption } from '../standIns/standInInterruptions';
import { standInStore } from '../standIns/standInStore';

interface DevPanelProps {
  /** Keeps the button that opens the panel on screen, for a browser, which has no dev menu. */
  hasTab: boolean;
  storage: DocumentStorage;
  syncUrl: string;
}

export function DevPanel({ hasTab, storage, syncUrl }: DevPanelProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { isAdFailing, requiresAdConsent } = useStore(standInStore);

  useEffect(() => {
    if (Platform.OS === 'web') return;
    void registerDevMenuItems([
      { name: 'Barline dev panel', callback: () => setIsOpen(true), shouldCollapse: true },
    ]);
  }, []);

  async function addSampleLibrary(): Promise<void> {
    await seedSampleLibrary(storage);
    await reloadAppAsync();
  }

  async function reinstallApp(): Promise<void> {
    await AsyncStorage.clear();
    await reloadAppAsync();
  }

  if (!isOpen && !hasTab) return null;
  return (
    <View style={[styles.panel, isOpen && styles.openPanel]}>
      <PanelButton label={isOpen ? 'Hide dev panel' : 'Dev'} onPress={() => setIsOpen(!isOpen)} />
      {isOpen && (
        <ScrollView contentContainerStyle={styles.content}>
          <StoreSection />
          <PanelSection title="Ads">
            <PanelSwitch
              label="Ad fails to load"
              value={isAdFailing}
              onChange={(isOn) => standInStore.setState({ isAdFailing: isOn })}
            />
            <PanelSwitch
              label="Region requires ad consent"
              value={requiresAdConsent}
              onChange={(isOn) => standInStore.setState({ requiresAdConsent: isOn })}
            />
          </PanelSection>
          <SyncSection syncUrl={syncUrl} />
          <PanelSection title="Device">
            <PanelButton label="Interrupt the audio" onPress={simulateInterruption} />
            <PanelButton label="Seed the sample library" onPress={addSampleLibrary} />
            <PanelButton label="Reinstall the app" onPress={reinstallApp} />
          </PanelSection>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: initialWindowMetrics?.insets.top ?? 0,
    // Clear of the Back button on the left and of the header's actions on the right.
    left: 64,
    borderRadius: 8,
    backgroundColor: '#1B2433',
  },
  openPanel: { left: 0, width: 320, maxHeight: '85%' },
  content: { gap: 16, padding: 12 },
});
