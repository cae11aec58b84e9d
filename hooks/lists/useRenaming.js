import { builtInFlagNamed } from '@evenkeel/core/diary/flags';
import { foldName, tidyName } from '@evenkeel/core/diary/symptoms';
import { isSameInEitherEnglish } from '@evenkeel/core/english';
import { aboutEntity } from '@evenkeel/core/sync/entities';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAccount } from '@/hooks/account/useAccount';
import { useRecords } from '@/hooks/diary/useRecords';
import { inHerEnglish } from '@/services/english';

/** The form that renames a symptom or a trigger. Its id stays, and so does its history. */
export function useRenaming(entity, entry, { onSaved }) {
	const { diary } = useAccount();
	const others = useRecords(entity).filter(({ id }) => id !== entry.id);
	const isTaken = (name) =>
		others.some((other) => isSameInEitherEnglish(foldName(other.name), foldName(name))) ||
		(entity === 'triggerDefs' && builtInFlagNamed(name));
	const schema = aboutEntity(entity)
		.schema()
		.pick({ name: true })
		.refine(({ name }) => !isTaken(name), { path: ['name'], error: 'That name is already on your list.' });

	const [openedName] = useState(() => inHerEnglish(entry.name));
	const form = useForm({ resolver: zodResolver(schema), defaultValues: { name: openedName } });
	const hasChanges = tidyName(useWatch({ control: form.control, name: 'name' })) !== openedName;

	const saving = useMutation({
		// A custom name is shown exactly as she typed it.
		mutationFn: ({ name }) =>
			diary.update(entity, entry, {
				name: tidyName(name),
				...(entry.isCustom === false && { isCustom: true }),
			}),
		onSuccess: onSaved,
	});
	return {
		control: form.control,
		hasChanges,
		save: hasChanges ? form.handleSubmit((values) => saving.mutate(values)) : onSaved,
		isSaving: saving.isPending,
		error: saving.error,
	};
}
