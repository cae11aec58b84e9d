import { EPISODE_TYPES } from '@evenkeel/core/diary/vocabulary';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { List, Row } from '@/components/ui/list';
import { EPISODE_ICONS } from '@/constants/episodes';
import { useEpisodesOn } from '@/hooks/diary/useDay';
import { useRemoval } from '@/hooks/diary/useRemoval';
import { useTimeZone } from '@/hooks/useClock';
import { timeOfDay } from '@/lib/format';

export default function DayEpisodes({ date }) {
	const episodes = useEpisodesOn(date);
	const timeZone = useTimeZone();
	const remove = useRemoval('episodes', 'Episode deleted');
	if (!episodes) return null;

	return (
		<Field label="Episodes">
			<List>
				{episodes.length === 0 && <Row title="None logged" />}
				{episodes.map((episode) => (
					<Row
						key={episode.id}
						icon={EPISODE_ICONS[episode.type]}
						title={EPISODE_TYPES[episode.type]}
						detail={timeOfDay(episode.at, timeZone)}
					>
						<IconButton
							icon="trash-2"
							size={20}
							color="muted-foreground"
							label="Delete episode"
							onPress={() => remove(episode)}
						/>
					</Row>
				))}
			</List>
		</Field>
	);
}
