import { getStringAsync } from 'expo-clipboard';
import type { ParseKeys } from 'i18next';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { useDiscardGuard } from '@/components/overlays/useDiscardGuard';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { SPACING } from '@/shared/theme/tokens';

import { useCustomKitIds } from './useCustomKitIds';
import { decodeText } from '../files/decodeText';
import { pickFile } from '../files/pickFile';
import { parseName } from '../parsing/parseName';
import { parseSongList, type SongList } from '../parsing/parseSongList';
import { MAX_LIST_MEGABYTES } from '../sizeLimits';
import { createErrorNotice, TransferError } from '../transferError';

type Source = 'clipboard' | 'file' | 'textField';

interface SourceFormProps {
  typedText: string;
  onChangeText: (text: string) => void;
  onRead: (songList: SongList) => void;
}

export function SourceForm({ typedText, onChangeText, onRead }: SourceFormProps): ReactNode {
  const { t } = useTranslation();
  const customKitIds = useCustomKitIds();
  const hasTypedText = typedText.trim() !== '';
  const { discardDialog } = useDiscardGuard(hasTypedText);
  const [errors, setErrors] = useState<{ buttons?: string; textField?: string }>({});
  const [busySource, setBusySource] = useState<Source | null>(null);

  function parseSource(source: Source, text: string): Promise<SongList> {
    setBusySource(source);
    return parseSongList(text, customKitIds).finally(() => setBusySource(null));
  }

  function describeError(error: unknown, fallbackKey: ParseKeys): string {
    const { messageKey, values } = createErrorNotice(error, fallbackKey);
    return t(messageKey, { ...values });
  }

  async function readClipboard(): Promise<void> {
    try {
      // iOS returns an empty string when the user denies the paste.
      const text = await getStringAsync();
      if (text === '') throw new TransferError('clipboardEmpty');
      onRead(await parseSource('clipboard', text));
    } catch (error) {
      setErrors({ buttons: describeError(error, 'transfer.errors.clipboardFailed') });
    }
  }

  async function readFile(): Promise<void> {
    try {
      const file = await pickFile(MAX_LIST_MEGABYTES);
      if (!file) return;
      const songList = await parseSource('file', decodeText(file.bytes));
      onRead({ ...songList, title: songList.title ?? parseName(file.baseName).value });
    } catch (error) {
      setErrors({ buttons: describeError(error, 'transfer.errors.readFailed') });
    }
  }

  async function readTypedText(): Promise<void> {
    try {
      onRead(await parseSource('textField', typedText));
    } catch (error) {
      setErrors({ textField: describeError(error, 'transfer.errors.noSongs') });
    }
  }

  return (
    <Screen
      title={t('transfer.source.title')}
      footer={
        hasTypedText && (
          <Button
            label={t('transfer.source.preview')}
            variant="primary"
            size="large"
            busy={busySource === 'textField'}
            onPress={readTypedText}
          />
        )
      }
    >
      <Text color="muted">{t('transfer.source.intro')}</Text>
      <View style={styles.buttons}>
        <Button
          label={t('transfer.source.paste')}
          icon={ClipboardPaste}
          variant={hasTypedText ? 'secondary' : 'primary'}
          busy={busySource === 'clipboard'}
          onPress={readClipboard}
          style={styles.button}
        />
        <Button
          label={t('transfer.source.openFile')}
          icon={FolderOpen}
          busy={busySource === 'file'}
          onPress={readFile}
          style={styles.button}
        />
      </View>
      <FieldError message={errors.buttons} />
      <TextField
        label={t('transfer.source.textLabel')}
        placeholder={t('transfer.source.example')}
        value={typedText}
        onChangeText={onChangeText}
        error={errors.textField}
        multiline
        autoCorrect={false}
        style={styles.textField}
      />
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  textField: { height: 220, textAlignVertical: 'top' },
});
