'use no memo';

// The widget library calls these components as plain functions, so the React Compiler must leave them alone.
import { phoneRegion } from '@/device/locale';
import { englishFor } from '@evenkeel/core/english';
import { EPISODE_TYPES } from '@evenkeel/core/diary/vocabulary';
import Feather from '@expo/vector-icons/Feather';
import { FlexWidget, IconWidget, OverlapWidget, TextWidget } from 'react-native-android-widget';
import { EPISODE_ICONS } from '@/constants/episodes';
import { FONTS, PALETTE } from '@/lib/palette';

const CENTRED = { alignItems: 'center', justifyContent: 'center' };
const FRAME = { width: 'match_parent', height: 'match_parent', borderRadius: 16, padding: 6 };

const ROW = { width: 'match_parent', height: 'match_parent', flexDirection: 'row', flexGap: 6 };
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

function LogButton({ type, outcome, drawingId, colors }) {
	const name = englishFor(phoneRegion())(EPISODE_TYPES[type]);
	const look = OUTCOME_LOOKS[outcome];
	return (
		<FlexWidget
			clickAction={type}
			clickActionData={{ drawingId }}
			accessibilityLabel={look ? `${name}: ${look.text.toLowerCase()}` : `Log ${name.toLowerCase()}`}
			style={{
				...CENTRED,
				...HALF,
				borderRadius: 10,
				backgroundColor: colors[look?.fill ?? 'accent'],
			}}
		>
			<IconWidget
				font="Feather"
				icon={String.fromCodePoint(Feather.glyphMap[look?.icon ?? EPISODE_ICONS[type]])}
				size={22}
				style={{ color: colors[look ? 'primary-foreground' : 'primary'] }}
			/>
			<Label text={look?.text ?? name} color={colors[look ? 'primary-foreground' : 'foreground']} />
		</FlexWidget>
	);
}

/**
 * The two buttons, and nothing about her. `outcomes` maps a type to how its last tap went.
 * If the library wires two buttons in one millisecond, only the later works. So Hot flash has the last layer.
 */
export const buttonsFace = ({ drawingId, outcomes }) =>
	inBothThemes((colors) => {
		const button = (type) => (
			<LogButton type={type} outcome={outcomes.get(type)} drawingId={drawingId} colors={colors} />
		);
		return (
			<OverlapWidget style={{ ...FRAME, backgroundColor: colors.card }}>
				<FlexWidget style={ROW}>
					<FlexWidget style={HALF} />
					{button('anxiety')}
				</FlexWidget>
				<FlexWidget style={ROW}>
					{button('hot_flash')}
					<FlexWidget style={HALF} />
				</FlexWidget>
			</OverlapWidget>
		);
	});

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
