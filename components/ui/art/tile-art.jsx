import { Circle, G, Path, Rect } from 'react-native-svg';
import { Birds, Boat, Drawing, Moon, Stars, Stroke, Sun, Wave } from '@/components/ui/art/shapes';
import { useColors, useTone } from '@/lib/theme';

// Each figure stands on the waterline, at 0, 0.

function Lighthouse({ ink, wave, sail, sun }) {
	return (
		<G transform="translate(0 -14)">
			<Path d="M0-68L-56-82v28zM0-68L64-84v32z" fill={sun} opacity={0.3} />
			<Path d="M-14 0l5-58h18l5 58z" fill={sail} />
			<Rect x={-7} y={-74} width={14} height={14} rx={2} fill={sun} />
			<Path
				d="M-10-46h20l1.1 12h-22.2zM-12.1-22h24.2l1 12h-26.2zM-11-73L0-84l11 11zM-13-61h26v4h-26z"
				fill={ink}
			/>
			<Path d="M-42 18Q-28-4 0-3T44 18z" fill={wave} />
			<Path d="M-42 18Q-28-4 0-3T44 18z" fill={ink} opacity={0.5} />
		</G>
	);
}

function Sunrise({ ink, sun }) {
	return (
		<>
			<Sun x={0} y={-24} radius={34} fill={sun} />
			<Birds x={-14} y={-86} color={ink} />
		</>
	);
}

const CALENDAR_DAYS = [
	[-14, -24, 3],
	[0, -24, 3],
	[14, -24, 3],
	[-14, -11, 3],
	[14, -11, 3],
];

function CalendarPage({ ink, wave, sail, accent }) {
	return (
		<G transform="rotate(5)">
			<Rect x={-28} y={-55} width={56} height={60} rx={10} fill={sail} />
			<Path d="M-28-35v-10a10 10 0 0 1 10-10h36a10 10 0 0 1 10 10v10z" fill={ink} />
			<Stroke d="M-14-58v7M14-58v7" color={wave} width={4} />
			<Stars points={CALENDAR_DAYS} fill={wave} />
			<Circle cy={-11} r={5} fill={accent} />
		</G>
	);
}

function Book({ ink, wave, sail }) {
	const lines = [-37, -28, -19].map((y) => `M-27 ${y}q11-1 20 4M27 ${y}q-11-1-20 4`).join('');
	return (
		<G transform="translate(0 -4) rotate(-4)">
			<Path d="M-39-40H39V0Q16-3 0 4Q-16-3-39 0z" fill={ink} />
			<Path d="M0-41Q-14-52-34-47V-6Q-14-10 0-1Q14-10 34-6V-47Q14-52 0-41z" fill={sail} />
			<Stroke d={`${lines}M0-39V-3`} color={wave} width={2} />
		</G>
	);
}

function Sailing({ ink, sail, sun }) {
	return (
		<>
			<Circle cx={12} cy={-14} r={27} fill={sun} />
			<Boat x={0} y={-2} scale={0.95} mainsail={ink} jib={sail} hull={ink} />
		</>
	);
}

const POSTS = [
	[-30, 26],
	[-10, 46],
	[10, 36],
	[30, 54],
];

function Buoys({ ink, sail }) {
	return POSTS.map(([x, height]) => (
		<G key={x}>
			<Rect x={x - 6} y={-height} width={12} height={height + 10} rx={6} fill={ink} />
			<Rect x={x - 6} y={10 - height} width={12} height={7} fill={sail} />
		</G>
	));
}

const STARS = [
	[-34, -44, 1.8],
	[-22, -24, 1.3],
	[34, -50, 1.5],
];

function Night({ ink }) {
	return (
		<>
			<Moon x={6} y={-34} scale={2.2} fill={ink} />
			<Stars points={STARS} fill={ink} />
		</>
	);
}

// `small` and `large` scale each figure to fit under a tile's words, or beside them.
const FIGURES = {
	lighthouse: { Figure: Lighthouse, small: 0.62, large: 1 },
	sunrise: { Figure: Sunrise, small: 0.62, large: 1 },
	calendar: { Figure: CalendarPage, small: 0.92, large: 1.3 },
	book: { Figure: Book, small: 0.95, large: 1.15 },
	boat: { Figure: Sailing, small: 1, large: 1.3 },
	buoys: { Figure: Buoys, small: 0.95, large: 1.2 },
	moon: { Figure: Night, small: 1, large: 1.35 },
};

/** Two waves in a subject's tone along the foot of a tile, with the figure called `name` between them. */
export function TileArt({ name, tone, isSmall }) {
	const { sail, sun, 'warm-bar': accent } = useColors();
	const { ink, wave } = useTone(tone);
	const { Figure, small, large } = FIGURES[name] ?? {};
	return (
		<Drawing height={128}>
			<Wave y={105} length={62} shift={20} fill={wave} opacity={0.45} />
			{Figure && (
				<G transform={`translate(${isSmall ? -50 : -58} 115) scale(${isSmall ? small : large})`}>
					<Figure ink={ink} wave={wave} sail={sail} sun={sun} accent={accent} />
				</G>
			)}
			<Wave y={115} length={76} fill={wave} />
		</Drawing>
	);
}
