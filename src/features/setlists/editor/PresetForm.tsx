import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object, type InferType } from 'yup';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { PlayButton } from '@/components/music/PlayButton';
import { NameField } from '@/components/NameField';
import { useDiscardGuard } from '@/components/overlays/useDiscardGuard';
import { Screen } from '@/components/Screen';
import { usePlayback } from '@/features/playback';
import { useGuardedWrite } from '@/features/premium';
import { useLibrary } from '@/shared/library/libraryStore';
import { DEFAULT_CLICK_SETTINGS, pickClickSettings } from '@/shared/music/clickSettings';
import { clickSettingsSchema, trainerConfigSchema } from '@/shared/records/clickSchemas';
import { nameSchema } from '@/shared/records/fieldSchemas';
import type { Preset } from '@/shared/records/records';
import { SPACING } from '@/shared/theme/tokens';

import { ClickFields } from './ClickFields';
import { TrainerFields } from './TrainerFields';
import { useAudition } from './useAudition';
import { useIsAddingLocked } from '../freeTier';
import { useDeleteSong } from '../useDeleteSong';
import { usePresets } from '../usePresets';

const presetFormSchema = object({
  name: nameSchema.trim(),
  click: clickSettingsSchema,
  trainer: trainerConfigSchema.nullable().defined(),
});

type PresetFormValues = InferType<typeof presetFormSchema>;

interface PresetFormProps {
  setlistId: string;
  /** The song as it was when the editor opened. Undefined for a new song. */
  initialPreset: Preset | undefined;
}

export function PresetForm({ setlistId, initialPreset }: PresetFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const library = useLibrary();
  const playback = usePlayback();
  const runGuardedWrite = useGuardedWrite();
  const deleteSong = useDeleteSong();
  // One id for the form's lifetime, so that a repeated Save writes the same record.
  const [id] = useState(() => initialPreset?.id ?? library.createRecordId());
  const [isDeleting, setIsDeleting] = useState(false);
  const isStored = usePresets(setlistId).some((preset) => preset.id === id);
  const isAddingLocked = useIsAddingLocked('preset');

  const { control, formState, getValues, handleSubmit } = useForm({
    resolver: yupResolver(presetFormSchema),
    defaultValues: {
      name: initialPreset?.name ?? '',
      click: pickClickSettings(
        initialPreset ?? { ...DEFAULT_CLICK_SETTINGS, kitId: playback.getState().click.kitId },
      ),
      trainer: initialPreset?.trainer ?? null,
    },
  });
  const { dirtyFields, errors, isDirty, isSubmitting } = formState;
  const { field: clickField } = useController({ control, name: 'click' });
  const { field: trainerField } = useController({ control, name: 'trainer' });
  const { isPlaying, toggleAudition } = useAudition(clickField.value);
  const { discardDialog, allowLeaving } = useDiscardGuard(isDirty);

  function closeEditor(): void {
    allowLeaving();
    // A repeated Save must not also close the screen underneath.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function saveSong({ name, click, trainer }: PresetFormValues): Promise<void> {
    const draft = { kind: 'preset', id, setlistId, name, ...click, trainer } as const;
    if (!(await runGuardedWrite(() => library.saveRecords([draft])))) return;

    // A rename alone must not restart the loaded song.
    const isSoundChanged = Boolean(dirtyFields.click || dirtyFields.trainer);
    const savedPreset = library.findRecord(draft);
    if (savedPreset && isSoundChanged && playback.getState().activePreset?.id === id) {
      playback.loadPreset(savedPreset);
    }
    closeEditor();
  }

  async function deleteAndClose(): Promise<void> {
    setIsDeleting(true);
    if (await deleteSong(id)) closeEditor();
    else setIsDeleting(false);
  }

  return (
    <Screen
      title={initialPreset ? t('songs.editor.editTitle') : t('songs.editor.newTitle')}
      actions={
        initialPreset && (
          <IconButton
            icon={Trash}
            color="danger"
            label={t('songs.editor.delete')}
            onPress={() => void deleteAndClose()}
          />
        )
      }
      footer={
        <>
          {errors.trainer && <FieldError message={t('songs.editor.trainerInvalid')} />}
          {initialPreset && !isStored && !isDeleting && (
            <FieldError message={t('songs.editor.deletedElsewhere')} />
          )}
          <View style={styles.buttons}>
            <PlayButton
              isPlaying={isPlaying}
              label={isPlaying ? t('common.stop') : t('songs.editor.play')}
              variant="secondary"
              size="regular"
              onPress={toggleAudition}
              style={styles.playButton}
            />
            <Button
              label={t('common.save')}
              variant="primary"
              locked={isAddingLocked && !isStored}
              busy={isSubmitting}
              onPress={() => void handleSubmit(saveSong)()}
              style={styles.saveButton}
            />
          </View>
        </>
      }
    >
      <NameField control={control} name="name" autoFocus={!initialPreset} />
      <ClickFields
        isPlaying={isPlaying}
        click={clickField.value}
        onChange={(changes) => clickField.onChange({ ...getValues('click'), ...changes })}
      />
      <TrainerFields
        config={trainerField.value}
        click={clickField.value}
        onChange={trainerField.onChange}
      />
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  playButton: { flexGrow: 1, minWidth: '36%' },
  saveButton: { flexGrow: 4 },
});
