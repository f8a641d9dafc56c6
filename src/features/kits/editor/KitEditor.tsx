import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mixed, object } from 'yup';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { NameField } from '@/components/NameField';
import { useDiscardGuard } from '@/components/overlays/useDiscardGuard';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { usePlayback } from '@/features/playback';
import { useGuardedWrite, useIsPremium } from '@/features/premium';
import { useLibrary } from '@/shared/library/libraryStore';
import { DEFAULT_KIT_ID, SOUND_ROLES } from '@/shared/music/kits';
import { nameSchema } from '@/shared/records/fieldSchemas';
import type { CustomKit } from '@/shared/records/records';

import { DeleteKitButton } from './DeleteKitButton';
import { SoundField } from './SoundField';
import { getBuiltInSounds, resolveSounds, type BuiltInSounds } from '../builtInKits';
import { createPreviewBar } from '../previewNotes';

interface KitValues {
  name: string;
  sounds: BuiltInSounds;
}

const kitResolver = yupResolver(
  object({ name: nameSchema.trim(), sounds: mixed<BuiltInSounds>().required() }),
);

/** Edits `kit`, or creates a kit when it is undefined. */
export function KitEditor({ kit }: { kit?: CustomKit }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const runGuardedWrite = useGuardedWrite();
  const { createRecordId, saveRecords } = useLibrary();
  const { playPreview, reloadKit, updateClick } = usePlayback();
  // One id for the life of the form, so that a double tap on Save cannot create two kits.
  const [id] = useState(() => kit?.id ?? createRecordId());
  const { control, formState, getValues, handleSubmit } = useForm<KitValues>({
    resolver: kitResolver,
    defaultValues: kit
      ? { name: kit.name, sounds: resolveSounds(kit.sounds) }
      : { name: '', sounds: getBuiltInSounds(DEFAULT_KIT_ID) },
  });
  const { discardDialog, allowLeaving } = useDiscardGuard(formState.isDirty);

  function finishEditing(): void {
    reloadKit();
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function saveKit(values: KitValues): Promise<void> {
    const isSaved = await runGuardedWrite(() =>
      saveRecords([{ kind: 'kit', id, builtIn: false, premium: true, ...values }]),
    );
    if (!isSaved) return;
    if (!kit) updateClick({ kitId: id });
    finishEditing();
  }

  return (
    <Screen
      title={t('kits.mixAndMatch')}
      actions={kit && <DeleteKitButton kit={kit} onDeleted={finishEditing} />}
      footer={
        <Button
          label={t('common.save')}
          variant="primary"
          size="large"
          locked={!kit && !isPremium}
          busy={formState.isSubmitting}
          onPress={() => void handleSubmit(saveKit)()}
        />
      }
    >
      <NameField control={control} name="name" />
      <Section title={t('kits.editor.sounds')} hint={t('kits.editor.ghostHint')}>
        <Card>
          {SOUND_ROLES.map((role) => (
            <Controller
              key={role}
              control={control}
              name={`sounds.${role}`}
              render={({ field }) => (
                <SoundField soundRole={role} sound={field.value} onChange={field.onChange} />
              )}
            />
          ))}
        </Card>
      </Section>
      <Button
        label={t('kits.editor.previewBar')}
        icon={Play}
        iconFilled
        onPress={() => void playPreview(createPreviewBar(getValues('sounds')))}
      />
      {discardDialog}
    </Screen>
  );
}
