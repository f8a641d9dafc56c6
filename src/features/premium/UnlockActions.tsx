import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useWindowLayout } from '@/components/useWindowLayout';
import { SPACING } from '@/shared/theme/tokens';

import { useUnlockFlow } from './useUnlockFlow';

/** The Buy and Restore buttons, under the result of the last attempt. */
export function UnlockActions(): ReactNode {
  const { t } = useTranslation();
  const { hasTwoPanes } = useWindowLayout();
  const { price, runningAction, result, reloadPrice, runAction } = useUnlockFlow();
  const message = result && result !== 'unlocked' ? t(`premium.results.${result}`) : undefined;
  useAnnouncement(message);

  function getMainButtonProps(): ButtonProps {
    switch (price.status) {
      case 'loading':
        return { label: t('premium.loadingPrice'), busy: true };
      case 'unavailable':
        return { label: t('common.tryAgain'), onPress: reloadPrice };
      case 'loaded':
        return {
          label: t('premium.buy', { price: price.text }),
          busy: runningAction === 'purchaseUnlock',
          disabled: runningAction === 'restorePurchase',
          onPress: () => runAction('purchaseUnlock'),
        };
    }
  }

  return (
    <>
      {message !== undefined && (
        <Text
          role="alert"
          variant="label"
          color={result === 'unavailable' ? 'danger' : 'text'}
          align="center"
          maxScale={1.5}
        >
          {message}
        </Text>
      )}
      <View style={[styles.buttons, hasTwoPanes && styles.buttonRow]}>
        <Button
          variant="primary"
          size="large"
          style={hasTwoPanes && styles.buttonInRow}
          {...getMainButtonProps()}
        />
        <Button
          label={t('premium.restore')}
          variant="plain"
          style={hasTwoPanes && styles.buttonInRow}
          busy={runningAction === 'restorePurchase'}
          disabled={runningAction === 'purchaseUnlock'}
          onPress={() => runAction('restorePurchase')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  buttonRow: { flexDirection: 'row-reverse' },
  buttonInRow: { flex: 1 },
});
