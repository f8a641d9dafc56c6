import { BackHandler } from 'react-native';

/** Consumes Android's back button. Returns the unsubscribe function. */
export function subscribeToDismissKey(onDismiss: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onDismiss();
    return true;
  });
  return () => subscription.remove();
}
