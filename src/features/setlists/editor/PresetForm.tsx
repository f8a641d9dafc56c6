import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, type InferType } from 'yup';

import { NameField } from '@/components/NameField';
import { useDiscardGuard } from '@/components/overlays/useDiscardGuard';
import { usePlayback } from '@/features/playback';
import { useGuardedWrite } from '@/features/premium';
import { useLibrary } from '@/shared/library/libraryStore';
import { DEFAULT_CLICK_SETTINGS, pickClickSettings } from '@/shared/music/clickSettings';
import { useNotices } from '@/shared/notices/noticeStore';
import { clickSettingsSchema, trainerConfigSchema } from '@/shared/records/clickSchemas';
import { nameSchema } from '@/shared/records/fieldSchemas';
import type { Preset } from '@/shared/records/records';

import { ClickFields } from './ClickFields';
import { EditorFrame } from './EditorFrame';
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
  const { showNotice } = useNotices();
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
  const audition = useAudition(clickField.value);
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
    // A new song is appended, which is out of view in a long setlist.
    if (!initialPreset) showNotice({ messageKey: 'songs.added', values: { name } });
    closeEditor();
  }

  async function deleteAndClose(): Promise<void> {
    setIsDeleting(true);
    if (await deleteSong(id)) closeEditor();
    else setIsDeleting(false);
  }

  function findFormError(): string | undefined {
    if (errors.trainer) return t('songs.editor.trainerInvalid');
    const isDeletedElsewhere = initialPreset && !isStored && !isDeleting;
    return isDeletedElsewhere ? t('songs.editor.deletedElsewhere') : undefined;
  }

  return (
    <EditorFrame
      title={initialPreset ? t('songs.editor.editTitle') : t('songs.editor.newTitle')}
      error={findFormError()}
      audition={audition}
      isSaveLocked={isAddingLocked && !isStored}
      isSaving={isSubmitting}
      onSave={() => void handleSubmit(saveSong)()}
      onDelete={initialPreset && (() => void deleteAndClose())}
    >
      <NameField control={control} name="name" autoFocus={!initialPreset} />
      <ClickFields
        isPlaying={audition.isPlaying}
        click={clickField.value}
        onChange={(changes) => clickField.onChange({ ...getValues('click'), ...changes })}
      />
      <TrainerFields
        config={trainerField.value}
        click={clickField.value}
        onChange={trainerField.onChange}
      />
      {discardDialog}
    </EditorFrame>
  );
}
