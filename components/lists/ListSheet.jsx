import { useRef } from 'react';
import ListEditor from '@/components/lists/ListEditor';
import { LIST_WORDS } from '@/components/lists/listWords';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useSymptomList, useTriggerList } from '@/hooks/lists/useLists';
import { useClosing } from '@/hooks/useClosing';

/** One of her lists, over a check-in, for the day when something new turns up. */
function ListSheet({ list }) {
	const chooser = useRef(null);
	const { close } = useClosing();
	return (
		<Sheet
			title={LIST_WORDS[list.entity].title}
			footer={<Button onPress={() => chooser.current.finish(close)}>Done</Button>}
		>
			<ListEditor ref={chooser} list={list} />
		</Sheet>
	);
}

export function SymptomsSheet() {
	return <ListSheet list={useSymptomList()} />;
}

export function TriggersSheet() {
	return <ListSheet list={useTriggerList()} />;
}
