import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { object } from 'yup';

import { nameSchema } from '@/shared/records/fieldSchemas';

const nameFormSchema = object({ name: nameSchema.trim() });

export function useNameForm(initialName: string): UseFormReturn<{ name: string }> {
  return useForm({ resolver: yupResolver(nameFormSchema), defaultValues: { name: initialName } });
}
