import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { useRecords } from '@/hooks/diary/useRecords';

/** Gives `children` the treatment with an `id`, once it has loaded. If it `isOptional`, there may be none. */
export default function WithTreatment({ id, isOptional, children }) {
	const treatments = useRecords('treatments');
	const treatment = treatments?.find((each) => each.id === id);
	if (treatment || (treatments && isOptional)) return children(treatment);
	return (
		<Sheet title="Treatment">
			{treatments ? (
				<EmptyState
					icon="clipboard"
					title="This treatment is not here"
					message="It may have been deleted on another device. Your others are under More, in Treatments."
				/>
			) : (
				<Skeleton />
			)}
		</Sheet>
	);
}
