import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { G } from 'react-native-svg';
import { Birds, Boat, Cloud, Drawing, Moon, Stars, Sun, Wave } from '@/components/ui/art/shapes';
import { View } from '@/components/ui/elements';
import { COLUMN_WIDTH } from '@/constants/navigation';
import { PALETTE } from '@/lib/palette';
import { useColors, useHasLargeText, useIsNarrow } from '@/lib/theme';

const STARS = [
	[-34, -112, 1.2],
	[48, -84, 1.5],
	[54, -150, 1.2],
	[-40, -60, 1.1],
	[-6, -152, 1.4],
];

// The sea runs on behind the top of the next card, and fades into the page.
const DEPTH = 84;

function Sky({ time, colors }) {
	if (time === 'day')
		return (
			<>
				<Sun x={10} y={-27} radius={41} fill={colors.sun} />
				<Cloud x={4} y={-134} scale={1.1} fill={colors.cloud} opacity={0.85} />
				<Birds x={-28} y={-92} color={colors.hull} />
			</>
		);
	return (
		<>
			{time === 'evening' && <Sun x={20} y={-4} radius={30} fill={colors.sun} />}
			<Moon x={24} y={-120} scale={time === 'night' ? 2.3 : 1.7} fill={colors.moon} />
			<Stars points={STARS} fill={colors.moon} />
		</>
	);
}

/** Whether the boat has sailed below the words, to leave them the whole line. */
export function useIsBoatBelow() {
	const isNarrow = useIsNarrow();
	return useHasLargeText() || isNarrow;
}

/** The sky, the boat and the sea behind a page's heading. It is the first child of a Screen with `sky`. */
export function Seascape({ time = 'day', children }) {
	const colors = useColors();
	const sideRoom = Math.max(0, (useWindowDimensions().width - COLUMN_WIDTH) / 2);
	const side = 16 + sideRoom;
	const isBoatBelow = useIsBoatBelow();
	const mooring = `translate(${-sideRoom - (isBoatBelow ? 52 : 72)} 168) scale(${isBoatBelow ? 0.55 : 1})`;
	const mainsail = colors === PALETTE.late ? colors.input : colors.primary;
	return (
		<View className="-mt-4" style={{ marginLeft: -side, marginRight: -side, marginBottom: -DEPTH - 16 }}>
			<View
				style={{
					paddingTop: 28,
					paddingBottom: isBoatBelow ? 82 : 52,
					paddingLeft: side,
					paddingRight: side,
				}}
			>
				<LinearGradient
					colors={[colors.glow, colors.horizon]}
					locations={[0.1, 0.9]}
					style={StyleSheet.absoluteFill}
				/>
				<Drawing height={200}>
					{!isBoatBelow && (
						<G transform={mooring}>
							<Sky time={time} colors={colors} />
						</G>
					)}
					<Wave y={162} length={75} shift={30} fill={colors['sea-far']} />
					<G transform={mooring}>
						<Boat x={0} y={0} scale={1.5} mainsail={mainsail} jib={colors.sail} hull={colors.hull} />
					</G>
					<Wave y={171} swell={-8} length={95} shift={60} fill={colors.sea} />
					<Wave y={186} swell={8} length={115} shift={30} fill={colors['sea-near']} />
				</Drawing>
				{children}
			</View>
			<LinearGradient colors={[colors['sea-near'], colors.background]} style={{ height: DEPTH }} />
		</View>
	);
}
