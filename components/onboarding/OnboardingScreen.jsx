import { useRef, useState } from 'react';
import ListChooser from '@/components/lists/ListChooser';
import MissingAnswer from '@/components/onboarding/MissingAnswer';
import RoutineStep from '@/components/onboarding/RoutineStep';
import StageStep from '@/components/onboarding/StageStep';
import { Seascape, useIsBoatBelow } from '@/components/ui/art/seascape';
import { View } from '@/components/ui/elements';
import { Failure } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { StepButtons } from '@/components/ui/step-buttons';
import { StepProgress } from '@/components/ui/step-progress';
import { Text } from '@/components/ui/text';
import { ONBOARDING_DRAFT } from '@/constants/drafts';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { useOnboarding } from '@/hooks/onboarding/useOnboarding';
import { useSteps } from '@/hooks/useSteps';

const STEPS = [
	{ title: 'Where are you now?', lead: 'Pick whichever is closest.', sky: 'day' },
	{ title: 'What would you like to track?', lead: 'You can change these any time.', sky: 'day' },
	{ title: 'Make it easy', lead: 'All of this is optional.', sky: 'evening' },
];

function StepHeading({ step }) {
	const { title, lead, sky } = STEPS[step];
	const isBoatBelow = useIsBoatBelow();
	return (
		<Seascape time={sky}>
			<View className={isBoatBelow ? 'gap-1' : 'min-h-[120px] gap-1 pr-[120px]'}>
				<View className="mb-3 w-28">
					<StepProgress step={step} count={STEPS.length} />
				</View>
				<Text variant="heading">{title}</Text>
				<Text>{lead}</Text>
			</View>
		</Seascape>
	);
}

function Steps({ draft }) {
	const { step, goToStep, scrollProps } = useSteps(draft?.step ?? 0);
	const { form, symptomList, hasAnsweredStage, finish, isFinishing, error } = useOnboarding(draft, step);
	const chooser = useRef(null);
	const [wasHeldBack, setWasHeldBack] = useState(false);

	function changeStep(next) {
		if (!hasAnsweredStage) setWasHeldBack(true);
		else if (chooser.current) chooser.current.finish(() => goToStep(next));
		else goToStep(next);
	}

	const footer = (
		<>
			<Failure error={error} />
			{wasHeldBack && <MissingAnswer form={form} />}
			<StepButtons
				step={step}
				count={STEPS.length}
				onStep={changeStep}
				finishLabel="Start my diary"
				onFinish={finish}
				busy={isFinishing}
			/>
		</>
	);

	return (
		<Screen sky edges={['bottom']} footer={footer} scrollProps={scrollProps}>
			<StepHeading step={step} />
			{step === 0 && <StageStep form={form} />}
			{step === 1 && <ListChooser ref={chooser} list={symptomList} />}
			{step === 2 && <RoutineStep />}
		</Screen>
	);
}

export default function OnboardingScreen() {
	const draft = useLocalValue(ONBOARDING_DRAFT);
	return draft === undefined ? (
		<Screen edges={['top', 'bottom']}>
			<Skeleton />
		</Screen>
	) : (
		<Steps draft={draft} />
	);
}
