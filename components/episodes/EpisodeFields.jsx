import { EPISODE_TYPES } from '@evenkeel/core/diary/vocabulary';
import { MOST_ADDED_AT_ONCE } from '@evenkeel/core/episodes/rememberedTime';
import { counted } from '@evenkeel/core/words';
import { Field } from '@/components/ui/field';
import { List, Row, SwitchRow } from '@/components/ui/list';
import { Segments } from '@/components/ui/segments';
import { Stepper } from '@/components/ui/stepper';
import { TimePicker } from '@/components/ui/time-picker';
import { EPISODE_ICONS } from '@/constants/episodes';
import { optionsOf } from '@/lib/options';

const TYPE_OPTIONS = optionsOf(EPISODE_TYPES).map((option) => ({
	...option,
	icon: EPISODE_ICONS[option.value],
}));

// The ones that she adds afterwards have most often woken her.
const SMALL_HOURS = '03:00';

export default function EpisodeFields({ type, count, time, set, isInFuture }) {
	return (
		<>
			<Field label="What happened?">
				<Segments
					label="What happened?"
					options={TYPE_OPTIONS}
					value={type}
					onChange={(value) => set('type', value)}
				/>
			</Field>
			<Field label="How many times?" hint="A rough count is fine.">
				<Stepper
					label="times"
					value={count}
					onChange={(value) => set('count', value)}
					describe={(value) => counted(value, 'time')}
					min={1}
					max={MOST_ADDED_AT_ONCE}
				/>
			</Field>
			{count === 1 && (
				<Field label="When?" error={isInFuture && 'That time has not come yet.'}>
					<List>
						<SwitchRow
							icon="clock"
							title="I remember the time"
							checked={time !== null}
							onChange={(on) => set('time', on ? SMALL_HOURS : null)}
						/>
						{time !== null && (
							<Row title="Time">
								<TimePicker
									label="Time of the episode"
									value={time}
									onChange={(value) => set('time', value)}
								/>
							</Row>
						)}
					</List>
				</Field>
			)}
		</>
	);
}
