import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SPACING } from '@/shared/theme/tokens';

/** Replaces a screen that threw while rendering. The stores, and so the click, are unaffected. */
export function CrashScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState icon={TriangleAlert} title={t('crash.title')} message={t('crash.message')}>
        <Button
          label={t('crash.recover')}
          variant="primary"
          onPress={() => navigation.reset({ routes: [{ name: 'Metronome' }] })}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SPACING.edge } });
