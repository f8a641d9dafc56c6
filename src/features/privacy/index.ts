export { connectDiagnostics } from './connectDiagnostics';
export { PrivacyScreen } from './PrivacyScreen';
