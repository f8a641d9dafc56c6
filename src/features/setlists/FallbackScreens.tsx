import { StackActions, useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';

export function LoadingScreen({ title }: { title?: string }): ReactNode {
  return (
    <Screen title={title}>
      <Spinner />
    </Screen>
  );
}

/** Shown for a record that was deleted on another device, or that a deep link got wrong. */
export function MissingRecordScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState icon={SearchX} title={title} message={t('setlists.missing.message')}>
        <Button
          label={t('setlists.missing.action')}
          variant="primary"
          onPress={() => navigation.dispatch(StackActions.popTo('Setlists'))}
        />
      </EmptyState>
    </Screen>
  );
}
