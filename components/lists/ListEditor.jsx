import { router } from 'expo-router';
import { useState } from 'react';
import ListChooser from '@/components/lists/ListChooser';
import { LIST_WORDS } from '@/components/lists/listWords';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import { ActionRow, List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';

export default function ListEditor({ ref, list }) {
	const { entity, hers } = list;
	const hasWholeDiary = useHasWholeDiary();
	const [isUnfolded, setIsUnfolded] = useState(false);
	return (
		<>
			<Text variant="muted">{LIST_WORDS[entity].lead}</Text>
			{!hasWholeDiary && <DiaryOnItsWay />}
			<ListChooser ref={ref} list={list} />
			{hers.length > 0 && (
				<List>
					<ActionRow
						icon="edit-2"
						title="Rename or remove"
						detail={entity === 'symptomDefs' ? 'Or make one a trigger' : undefined}
						endIcon={isUnfolded ? 'chevron-up' : 'chevron-down'}
						onPress={() => setIsUnfolded(!isUnfolded)}
					/>
					{isUnfolded &&
						hers.map(({ id, name }) => (
							<ActionRow
								key={id}
								title={name}
								onPress={() => router.navigate({ pathname: '/list-entry', params: { entity, id } })}
							/>
						))}
				</List>
			)}
		</>
	);
}
