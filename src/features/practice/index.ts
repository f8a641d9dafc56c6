export { PracticeScreen } from './PracticeScreen';
export { PracticeStatus } from './PracticeStatus';
