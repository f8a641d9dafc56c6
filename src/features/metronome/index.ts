export { MetronomeScreen } from './MetronomeScreen';
export { StageScreen } from './stage/StageScreen';
export { TransportBar } from './TransportBar';
