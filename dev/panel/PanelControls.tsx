import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, Text, View } from 'react-native';

// The panel renders outside the app's providers, so it cannot use the app's components.

interface PanelSectionProps {
  title: string;
  children?: ReactNode;
}

export function PanelSection({ title, children }: PanelSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

interface PanelSwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function PanelSwitch({ label, value, onChange }: PanelSwitchProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  onPress: () => void;
}

export function PanelButton({ label, onPress }: PanelButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, styles.button, pressed && styles.pressed]}
    >
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4 },
  title: { color: '#A9B8D0', fontSize: 13, fontWeight: 'bold' },
  row: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  label: { color: '#FFFFFF', fontSize: 15 },
  button: {
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 8,
    backgroundColor: '#34435C',
  },
  pressed: { opacity: 0.7 },
});
