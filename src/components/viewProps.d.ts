import type { NativeSyntheticEvent } from 'react-native';

// Props that react-native-web forwards to the DOM and React Native's types omit.
declare module 'react-native' {
  interface ViewProps {
    inert?: boolean;
    onKeyDown?: (event: NativeSyntheticEvent<{ key: string }>) => void;
  }
}
