'use no memo';

// The widget library calls these components as plain functions, so the React Compiler must leave them alone.
import { phoneRegion } from '@/device/locale';
import { englishFor } from '@evenkeel/core/english';
import { EPISODE_TYPES } from '@evenkeel/core/diary/vocabulary';
import Feather from '@expo/vector-icons/Feather';
import { FlexWidget, IconWidget, ListWidget, OverlapWidget, TextWidget } from 'react-native-android-widget';
import { EPISODE_ICONS } from '@/constants/episodes';
import { FONTS, PALETTE } from '@/lib/palette';

const CENTRED = { alignItems: 'center', justifyContent: 'center' };
const FILLING = { width: 'match_parent', height: 'match_parent' };
const FRAME = { ...FILLING, borderRadius: 16, padding: 6 };
// Only a FlexWidget takes `flex`.
const HALF = { flex: 1, width: 0, height: 'match_parent' };

const OUTCOME_LOOKS = {
	saved: { icon: 'check', text: 'Logged', fill: 'primary' },
	failed: { icon: 'alert-circle', text: 'Not saved', fill: 'destructive' },
};

const inBothThemes = (draw) => ({ light: draw(PALETTE.light), dark: draw(PALETTE.dark) });

function Label({ text, color, maxLines = 1 }) {
	const style = { color, fontFamily: FONTS.strong, fontSize: 15, textAlign: 'center' };
	return <TextWidget text={text} maxLines={maxLines} truncate="END" style={style} />;
}

const nameOf = (type) => englishFor(phoneRegion())(EPISODE_TYPES[type]);

function ButtonFace({ type, outcome, colors, ...props }) {
	const look = OUTCOME_LOOKS[outcome];
	return (
		<FlexWidget
			{...props}
			style={{ ...CENTRED, ...FILLING, borderRadius: 10, backgroundColor: colors[look?.fill ?? 'accent'] }}
		>
			<IconWidget
				font="Feather"
				icon={String.fromCodePoint(Feather.glyphMap[look?.icon ?? EPISODE_ICONS[type]])}
				size={22}
				style={{ color: colors[look ? 'primary-foreground' : 'primary'] }}
			/>
			<Label text={look?.text ?? nameOf(type)} color={colors[look ? 'primary-foreground' : 'foreground']} />
		</FlexWidget>
	);
}

/**
 * The two buttons, and nothing about her. `outcomes` maps a type to how its last tap went.
 *
 * Only one view may have a plain `clickAction`: the library tells them apart by the millisecond in which it sets
 * each up, so a second can cancel the first. A list's rows do not go by the clock, so Anxiety's taps are taken by
 * a clear list of one row that lies over it. plugins/withWidgetRowButton.js names that row for TalkBack.
 */
export function buttonsFace({ drawingId, outcomes }) {
	const tapFor = (type) => ({ clickAction: type, clickActionData: { drawingId } });
	const spokenOutcome = (type) => {
		const look = OUTCOME_LOOKS[outcomes.get(type)];
		return look && `${nameOf(type)}: ${look.text.toLowerCase()}`;
	};
	return inBothThemes((colors) => (
		<FlexWidget
			accessibilityLabel={spokenOutcome('anxiety') ?? 'Quick log'}
			style={{ ...FRAME, flexDirection: 'row', flexGap: 6, backgroundColor: colors.card }}
		>
			<FlexWidget style={HALF}>
				<ButtonFace
					type="hot_flash"
					outcome={outcomes.get('hot_flash')}
					colors={colors}
					accessibilityLabel={spokenOutcome('hot_flash') ?? `Log ${nameOf('hot_flash').toLowerCase()}`}
					{...tapFor('hot_flash')}
				/>
			</FlexWidget>
			<FlexWidget style={HALF}>
				<OverlapWidget style={FILLING}>
					<ButtonFace type="anxiety" outcome={outcomes.get('anxiety')} colors={colors} />
					<ListWidget>
						<FlexWidget style={FILLING} {...tapFor('anxiety')} />
					</ListWidget>
				</OverlapWidget>
			</FlexWidget>
		</FlexWidget>
	));
}

const SIGN_IN = 'Open Evenkeel to sign in';

export const signInFace = () =>
	inBothThemes((colors) => (
		<FlexWidget
			clickAction="OPEN_APP"
			accessibilityLabel={SIGN_IN}
			style={{ ...FRAME, ...CENTRED, backgroundColor: colors.card }}
		>
			<Label text={SIGN_IN} color={colors.primary} maxLines={2} />
		</FlexWidget>
	));
