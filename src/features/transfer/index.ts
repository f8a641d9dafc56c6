export { BackupSettings } from './backup/BackupSettings';
export { ImportScreen } from './import/ImportScreen';
export { ShareSetlistButton } from './sharing/ShareSetlistButton';
