import Svg, { Circle, G, Path } from 'react-native-svg';
import { View } from '@/components/ui/elements';

// Every drawing is measured from its right edge, where x is 0, and runs left as far as the widest screen needs.
const SPAN = 2000;

/** A drawing along the foot of its parent, hidden from screen readers. */
export function Drawing({ height, children }) {
	return (
		<View aria-hidden className="absolute inset-x-0 bottom-0" style={{ height, pointerEvents: 'none' }}>
			<Svg
				width="100%"
				height={height}
				viewBox={`${-SPAN} 0 ${SPAN} ${height}`}
				preserveAspectRatio="xMaxYMax slice"
			>
				{children}
			</Svg>
		</View>
	);
}

/** Water from `y` down. Each crest or trough is `length` long, and `shift` slides them sideways. */
export function Wave({ y, swell = 6, length = 70, shift = 0, ...paint }) {
	const crests = `t${-length} 0`.repeat(Math.ceil((SPAN + shift) / length));
	return (
		<Path d={`M${shift} ${y}q${-length / 2} ${-swell} ${-length} 0${crests}v200H${shift}z`} {...paint} />
	);
}

/** Evenkeel's boat, with its waterline at `x`, `y`. */
export function Boat({ x, y, scale, tilt = -3, mainsail, jib, hull }) {
	return (
		<G transform={`translate(${x} ${y}) rotate(${tilt}) scale(${scale}) translate(-50 -70)`}>
			<Path d="M52 17c11 9 18 22 19 36H52z" fill={mainsail} />
			<Path d="M47 28v25H31c3-10 8-18 16-25z" fill={jib} />
			<Path d="M23 58h54c-3 9-11 14-20 14H43c-9 0-17-5-20-14z" fill={hull} />
		</G>
	);
}

export function Sun({ x, y, radius, fill }) {
	return (
		<>
			<Circle cx={x} cy={y} r={radius * 1.45} fill={fill} opacity={0.28} />
			<Circle cx={x} cy={y} r={radius} fill={fill} />
		</>
	);
}

const place = (x, y, scale = 1) => `translate(${x} ${y}) scale(${scale})`;

export function Moon({ x, y, scale, fill }) {
	return <Path transform={place(x, y, scale)} d="M9 .8A9 9 0 1 1-.8-9 7 7 0 0 0 9 .8z" fill={fill} />;
}

export function Cloud({ x, y, scale, ...paint }) {
	return (
		<Path
			transform={place(x, y, scale)}
			d="M7 20a7 7 0 0 1 1.5-13.8A10.5 10.5 0 0 1 28 4.5a8 8 0 0 1 9 4.5A5.5 5.5 0 0 1 38 20z"
			{...paint}
		/>
	);
}

/** A line with round ends. */
export function Stroke({ color, width = 1.6, ...path }) {
	return (
		<Path
			fill="none"
			stroke={color}
			strokeWidth={width}
			strokeLinecap="round"
			strokeLinejoin="round"
			{...path}
		/>
	);
}

export function Birds({ x, y, color }) {
	return (
		<Stroke
			transform={place(x, y)}
			d="M0 0q4-3 7 2q3-5 7-2M18-10q3-2 5 1.4q2-3.4 5-1.4"
			color={color}
			opacity={0.6}
		/>
	);
}

export function Rain({ x, y, color }) {
	return <Stroke transform={place(x, y)} d="M0 0l-3 7M9 0l-3 7M18 0l-3 7M27 0l-3 7" color={color} />;
}

/** `points` are `[x, y, radius]`. */
export function Stars({ points, fill }) {
	return points.map(([x, y, radius]) => <Circle key={`${x} ${y}`} cx={x} cy={y} r={radius} fill={fill} />);
}
