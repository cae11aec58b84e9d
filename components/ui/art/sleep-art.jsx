import { Birds, Boat, Cloud, Drawing, Moon, Rain, Sun, Wave } from '@/components/ui/art/shapes';

const paintsOf = (sky, far, near, light, cloud, boat, isDeep) => ({
	sky,
	far,
	near,
	light,
	cloud,
	boat,
	isDeep,
});

export const SLEEP_SKIES = {
	light: {
		5: paintsOf('#FFEFD3', '#C6DEF8', '#A9CDF3', '#FFC970', '#FFFFFF', '#0060C7'),
		4: paintsOf('#DCEAFB', '#BDD7F6', '#9CC2EF', '#FFD58A', '#FFFFFF', '#0060C7'),
		3: paintsOf('#D9D5F6', '#BFB9EE', '#A49CE3', '#8F87DB', '#FFFFFF', '#4B43A6'),
		2: paintsOf('#5850B0', '#756DC8', '#403891', '#7A73C9', '#A49CE3', '#FFFFFF', true),
		1: paintsOf('#2B2861', '#4B4599', '#1A1843', '#454188', '#7A73C9', '#E6E3FA', true),
	},
	dark: {
		5: paintsOf('#57432B', '#3D6190', '#27466B', '#E8B05C', '#DCE6F2', '#8CC6FF'),
		4: paintsOf('#28425F', '#3D6190', '#1E3A5C', '#D9A659', '#B4C5DB', '#8CC6FF'),
		3: paintsOf('#403C70', '#5A5499', '#322E61', '#BDB6FF', '#8F87DB', '#D9D5F6'),
		2: paintsOf('#322D6B', '#524AA3', '#242052', '#4B4599', '#7A73C9', '#E6E3FA'),
		1: paintsOf('#211E4A', '#403A87', '#15133A', '#38347A', '#6A64B8', '#E6E3FA'),
	},
};

const SEAS = {
	5: { swell: 0, length: 60, tilt: 0 },
	4: { swell: 3, length: 45, tilt: -2 },
	3: { swell: 6, length: 33, tilt: -6 },
	2: { swell: 9, length: 26, tilt: 10 },
	1: { swell: 13, length: 21, tilt: -18 },
};

function Weather({ level, paints: { light, cloud, boat } }) {
	if (level === 5)
		return (
			<>
				<Sun x={-104} y={54} radius={21} fill={light} />
				<Birds x={-160} y={26} color={boat} />
			</>
		);
	return (
		<>
			{level === 4 && <Sun x={-106} y={26} radius={13} fill={light} />}
			{level === 3 && <Moon x={-104} y={22} scale={1.25} fill={light} />}
			{level <= 2 && <Cloud x={-124} y={9} scale={0.9} fill={light} />}
			<Cloud x={-148} y={4 + level * 5} scale={1.15 - level * 0.07} fill={cloud} />
			{level === 1 && <Rain x={-137} y={35} color={cloud} />}
		</>
	);
}

/** The sea, which roughens as sleep worsens from `level` 5 to 1. */
export function SleepArt({ level, paints, hasFigure, hasWeather }) {
	const { tilt, ...sea } = SEAS[level];
	return (
		<Drawing height={72}>
			{hasWeather && <Weather level={level} paints={paints} />}
			<Wave y={56} {...sea} fill={paints.far} />
			{hasFigure && (
				<Boat
					x={-48}
					y={59}
					scale={0.82}
					tilt={tilt}
					mainsail={paints.boat}
					jib={paints.cloud}
					hull={paints.boat}
				/>
			)}
			<Wave y={63} shift={12} {...sea} fill={paints.near} />
		</Drawing>
	);
}
