import { CYCLE_COUNT } from '@evenkeel/core/cooldown/cooldown';
import { entryRefusal } from '@evenkeel/core/diary/checkIns';
import { AFTER_RATINGS, EPISODE_TYPES } from '@evenkeel/core/diary/vocabulary';
import { router } from 'expo-router';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { List, Row } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useEpisodesOn } from '@/hooks/diary/useDay';
import { useRemoval } from '@/hooks/diary/useRemoval';
import { useTimeZone, useToday } from '@/hooks/useClock';
import { timeOfDay } from '@/lib/format';
import { subjectOf } from '@/lib/subjects';

function describeTime({ at, timeUnknown, source }, timeZone) {
	if (timeUnknown) return 'Time not recorded';
	return timeOfDay(at, timeZone) + (source === 'widget' ? ', from the widget' : '');
}

function describeCooldown({ cooldownCompleted, cooldownCycles, afterRating }) {
	if (afterRating) return `${AFTER_RATINGS[afterRating]} after the cooldown`;
	if (cooldownCompleted) return 'Cooldown finished';
	return cooldownCycles > 0 ? `Cooldown, ${cooldownCycles} of ${CYCLE_COUNT} breaths` : null;
}

export default function DayEpisodes({ date }) {
	const episodes = useEpisodesOn(date);
	const timeZone = useTimeZone();
	const canAdd = !entryRefusal(date, useToday());
	const remove = useRemoval('episodes', 'Episode deleted');
	if (!episodes) return null;

	return (
		<Section title="Episodes">
			<List>
				{episodes.length === 0 && <Row title="None logged" />}
				{episodes.map((episode) => {
					const name = EPISODE_TYPES[episode.type];
					const time = describeTime(episode, timeZone);
					return (
						<Row
							key={episode.id}
							{...subjectOf(episode.type)}
							title={name}
							detail={[time, describeCooldown(episode)].filter(Boolean).join('\n')}
						>
							<IconButton
								icon="trash-2"
								size={20}
								color="muted-foreground"
								label={`Delete episode: ${name}, ${time}`}
								onPress={() => remove(episode)}
							/>
						</Row>
					);
				})}
			</List>
			{canAdd && (
				<Button variant="secondary" icon="plus" onPress={() => router.navigate(`/add-episodes/${date}`)}>
					Add episodes
				</Button>
			)}
		</Section>
	);
}
