import ListEditor from '@/components/lists/ListEditor';
import { Screen } from '@/components/ui/screen';
import { useSymptomList } from '@/hooks/lists/useLists';

export default function SymptomsScreen() {
	const list = useSymptomList();
	return (
		<Screen className="gap-5 pt-1">
			<ListEditor list={list} />
		</Screen>
	);
}
