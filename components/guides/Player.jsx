import ClosingStage from '@/components/guides/ClosingStage';
import DoneStage from '@/components/guides/DoneStage';
import IntroStage from '@/components/guides/IntroStage';
import PlayingStage from '@/components/guides/PlayingStage';
import RatingStage from '@/components/guides/RatingStage';

const STAGES = {
	intro: IntroStage,
	playing: PlayingStage,
	paused: PlayingStage,
	closing: ClosingStage,
	rating: RatingStage,
	done: DoneStage,
};

/** Draws a result of `usePlayer` for a `guide`. Each stage takes what it needs of the rest. */
export default function Player(props) {
	const CurrentStage = STAGES[props.state.stage];
	return <CurrentStage {...props} />;
}
