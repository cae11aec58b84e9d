import { asTyped } from '@evenkeel/core/english';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { openLink } from '@/lib/openLink';

export default function SourceLinks({ sources }) {
	if (sources.length === 0) return null;
	return (
		<View>
			<Text variant="label">Sources</Text>
			{sources.map(({ publisher, title, url }) => (
				<Pressable
					key={url}
					role="link"
					onPress={() => openLink(url, 'That page could not be opened.')}
					className="min-h-11 flex-row items-center gap-2 py-1 active:opacity-60"
				>
					<Text className="flex-1 text-sm text-primary">{asTyped(`${publisher}: ${title}`)}</Text>
					<Icon name="external-link" size={16} />
				</Pressable>
			))}
		</View>
	);
}
