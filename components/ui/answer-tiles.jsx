import { MOOD_SKIES, MoodArt } from '@/components/ui/art/mood-art';
import { SLEEP_SKIES, SleepArt } from '@/components/ui/art/sleep-art';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { PALETTE } from '@/lib/palette';
import { useColors, useHasLargeText, useIsNarrow } from '@/lib/theme';
import { inHerEnglish } from '@/services/english';

const SCALES = { sleep: { Art: SleepArt, skies: SLEEP_SKIES }, mood: { Art: MoodArt, skies: MOOD_SKIES } };

/** One answer on the five-point `scale` of sleep or mood, as drawn tiles. Tapping her answer again clears it. */
export function AnswerTiles({ label, scale, options, value, onChange }) {
	const { Art, skies } = SCALES[scale];
	const theme = useColors() === PALETTE.light ? 'light' : 'dark';
	const hasLargeText = useHasLargeText();
	const isNarrow = useIsNarrow();
	return (
		<View role="radiogroup" aria-label={inHerEnglish(label)} className="gap-2">
			{options.map((option) => {
				const selected = option.value === value;
				const paints = skies[theme][option.value];
				return (
					<Pressable
						key={option.value}
						role="radio"
						aria-label={option.label}
						aria-checked={selected}
						onPress={() => onChange(selected ? null : option.value)}
						style={{ backgroundColor: paints.sky }}
						className="min-h-[72px] flex-row items-center gap-2.5 overflow-hidden rounded-xl px-4 pb-4 pt-1 active:opacity-80"
					>
						<Art
							level={option.value}
							paints={paints}
							hasFigure={!hasLargeText}
							hasWeather={!hasLargeText && !isNarrow}
						/>
						<Text
							variant="headline"
							className="shrink"
							style={{ color: PALETTE[paints.isDeep ? 'dark' : theme].foreground }}
						>
							{option.label}
						</Text>
						{selected && (
							<>
								<View className="h-7 w-7 items-center justify-center rounded-full border-2 border-card bg-primary">
									<Icon name="check" size={17} color="primary-foreground" />
								</View>
								<View className="absolute inset-0 rounded-xl border-[3px] border-primary">
									<View className="flex-1 rounded-[13px] border-2 border-background" />
								</View>
							</>
						)}
					</Pressable>
				);
			})}
		</View>
	);
}
