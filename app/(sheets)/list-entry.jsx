import { useLocalSearchParams } from 'expo-router';
import EntrySheet from '@/components/lists/EntrySheet';

export default function ListEntryRoute() {
	const { entity, id } = useLocalSearchParams();
	return <EntrySheet key={id} entity={entity === 'triggerDefs' ? entity : 'symptomDefs'} id={id} />;
}
