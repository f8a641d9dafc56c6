import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { usePlayback, usePlaybackState } from '@/features/playback';
import { useIsPremium, useRequestUnlock } from '@/features/premium';
import { DEFAULT_KIT_ID } from '@/shared/music/kits';
import { SPACING } from '@/shared/theme/tokens';

import { KitRow } from './KitRow';
import { useKitOptions, type KitOption } from './useKitOptions';
import { WaveformSlot } from './WaveformSlot';

export function KitsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const requestUnlock = useRequestUnlock();
  const { updateClick } = usePlayback();
  const kitId = usePlaybackState((state) => state.click.kitId);
  const kits = useKitOptions();
  const isKitPlayable = kits.some((kit) => kit.id === kitId && !kit.isLocked);
  const audibleKitId = isKitPlayable ? kitId : DEFAULT_KIT_ID;

  async function openNewKit(): Promise<void> {
    if (await requestUnlock('mixAndMatch')) navigation.navigate('KitEditor');
  }

  function renderKit(kit: KitOption): ReactNode {
    return (
      <KitRow
        key={kit.id}
        kit={kit}
        selected={kit.id === audibleKitId}
        onSelect={() => updateClick({ kitId: kit.id })}
        actions={
          !kit.isBuiltIn && (
            <IconButton
              icon={Pencil}
              iconSize={18}
              color="muted"
              label={t('kits.edit', { name: kit.name })}
              onPress={() => navigation.navigate('KitEditor', { kitId: kit.id })}
            />
          )
        }
      />
    );
  }

  return (
    <Screen title={t('kits.title')}>
      <View role="radiogroup" aria-label={t('kits.kit')} style={styles.kits}>
        <Card>{kits.filter((kit) => kit.isBuiltIn).map(renderKit)}</Card>
        <Section title={t('kits.yourKits')}>
          <Card>
            {kits.filter((kit) => !kit.isBuiltIn).map(renderKit)}
            <ListRow
              title={t('kits.mixAndMatch')}
              subtitle={t('kits.mixAndMatchDetail')}
              leading={
                <WaveformSlot>
                  <Icon icon={SlidersHorizontal} color="brassText" />
                </WaveformSlot>
              }
              locked={!isPremium}
              chevron
              onPress={() => void openNewKit()}
            />
          </Card>
        </Section>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ kits: { gap: SPACING.lg } });
