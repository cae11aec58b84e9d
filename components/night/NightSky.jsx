import { counted } from '@evenkeel/core/words';
import { Seascape, useIsBoatBelow } from '@/components/ui/art/seascape';
import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';
import { useNight } from '@/hooks/night/useNight';
import { useTimeZone } from '@/hooks/useClock';
import { timeOfDay } from '@/lib/format';

function wordsFor(hotFlashes, timeZone) {
	if (hotFlashes.length === 0) return { title: 'Awake?', line: 'No hot flashes logged tonight.' };
	return {
		title: `${hotFlashes.length} tonight`,
		spoken: `${counted(hotFlashes.length, 'hot flash', 'hot flashes')} tonight`,
		line: `Your last hot flash was at ${timeOfDay(hotFlashes.at(-1).at, timeZone)}.`,
	};
}

export default function NightSky({ night }) {
	const logged = useNight(night);
	const timeZone = useTimeZone();
	const isBoatBelow = useIsBoatBelow();
	const words = logged && wordsFor(logged.hotFlashes, timeZone);
	return (
		<Seascape time="night">
			{/* The room is kept while it loads, so that the buttons do not move under her thumb. */}
			<View className={isBoatBelow ? 'min-h-[124px]' : 'min-h-[156px]'}>
				{words && (
					<>
						<Text variant="display" aria-label={words.spoken}>
							{words.title}
						</Text>
						<Text variant="lead" tone="other" className={isBoatBelow ? 'pr-0' : 'pr-[132px]'}>
							{words.line}
						</Text>
					</>
				)}
			</View>
		</Seascape>
	);
}
