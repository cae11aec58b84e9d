import { Circle, G } from 'react-native-svg';
import { Birds, Cloud, Drawing, Rain, Stroke, Wave } from '@/components/ui/art/shapes';

const paintsOf = (sky, far, near, face, cloud, isDeep) => ({ sky, far, near, face, cloud, isDeep });

export const MOOD_SKIES = {
	light: {
		5: paintsOf('#FFE9A8', '#BFDD9A', '#97C97F', '#FFBE45', '#FFFFFF'),
		4: paintsOf('#FBF0C8', '#D3E4B0', '#B2D39A', '#FFD06E', '#FFFFFF'),
		3: paintsOf('#E9E6D8', '#CFD8BC', '#B3C4A5', '#F3D999', '#FFFFFF'),
		2: paintsOf('#C9D2DC', '#A9BAB9', '#8CA3A3', '#EEF1F5', '#94A3B6'),
		1: paintsOf('#4C596C', '#5F7279', '#3B4A52', '#BCC7D6', '#8493A8', true),
	},
	dark: {
		5: paintsOf('#5E4A16', '#5B7236', '#425A2B', '#F5BE55', '#D8CDA8'),
		4: paintsOf('#4A4020', '#4F6238', '#394C2C', '#E5C070', '#BDB79F'),
		3: paintsOf('#403E34', '#4A5744', '#354134', '#CDBB8A', '#96968C'),
		2: paintsOf('#343C47', '#435357', '#2E3B40', '#B4BFCE', '#66758A'),
		1: paintsOf('#272E3A', '#37444C', '#1F292F', '#94A3B6', '#566479'),
	},
};

const FEATURES = '#3D3216';

const MOUTHS = {
	5: 'M-9 3q9 13 18 0',
	4: 'M-7 5q7 7 14 0',
	3: 'M-6 7h12',
	2: 'M-6 9q6-4 12 0',
	1: 'M-7 10q7-8 14 0',
};

const EYES = { 5: 'M-10-4q3-4 6 0M4-4q3-4 6 0', 1: 'M-10-4q3 3 6 0M4-4q3 3 6 0' };
const OPEN_EYES = 'M-7-5v2M7-5v2';
const RAYS = 'M-25 0h-5M25 0h5M-18-18l-3-3M18-18l3-3M0-25v-3M-23-10l-4-2M23-10l4-2M-10-23l-1-3M10-23l1-3';

/** A face over hills, so that mood is never taken for sleep. It clouds over from `level` 5 to 1. */
export function MoodArt({ level, paints, hasFigure, hasWeather }) {
	return (
		<Drawing height={72}>
			{hasWeather && level >= 4 && <Birds x={level === 5 ? -130 : -160} y={28} color={paints.near} />}
			{hasWeather && level <= 4 && (
				<Cloud x={-144 + level * 4} y={6 + level * 3} scale={1.3 - level * 0.13} fill={paints.cloud} />
			)}
			{hasWeather && level === 1 && <Rain x={-127} y={38} color={paints.cloud} />}
			<Wave y={60} swell={16} length={130} shift={20} fill={paints.far} />
			{hasFigure && (
				<G transform="translate(-50 34)">
					{level === 5 && <Stroke d={RAYS} color={paints.face} width={2.4} />}
					<Circle r={20} fill={paints.face} />
					<Stroke d={`${EYES[level] ?? OPEN_EYES}${MOUTHS[level]}`} color={FEATURES} width={2.2} />
				</G>
			)}
			<Wave y={67} swell={-14} length={150} shift={70} fill={paints.near} />
		</Drawing>
	);
}
