import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

/** A form that `write`s its values once they pass its `schema`, in the shape that FormSheet takes. */
export function useSavingForm({ schema, defaultValues, write }) {
	const form = useForm({ resolver: zodResolver(schema), defaultValues });
	const saving = useMutation({ mutationFn: (values) => write(values) });
	return {
		form,
		save: form.handleSubmit((values) => saving.mutate(values)),
		isSaving: saving.isPending,
		isSaved: saving.isSuccess,
		error: saving.error,
	};
}
