import { capitalised } from '@evenkeel/core/words';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { useRecords } from '@/hooks/diary/useRecords';

/** Gives a sheet's `children` the record with an `id`, once it has loaded. If it `isOptional`, there may be none. */
export function WithRecord({ entity, noun, id, isOptional, children }) {
	const records = useRecords(entity);
	const record = records?.find((each) => each.id === id);
	if (record || (records && isOptional)) return children(record);
	return (
		<Sheet title={capitalised(noun)}>
			{records ? (
				<EmptyState
					icon="clipboard"
					title={`This ${noun} is not here`}
					message="It may have been deleted on another device. Your others are under More."
				/>
			) : (
				<Skeleton />
			)}
		</Sheet>
	);
}
