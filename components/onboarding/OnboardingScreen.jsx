import { useRef, useState } from 'react';
import { View } from 'react-native';
import MissingAnswer from '@/components/onboarding/MissingAnswer';
import RoutineStep from '@/components/onboarding/RoutineStep';
import StageStep from '@/components/onboarding/StageStep';
import SymptomChooser from '@/components/profile/SymptomChooser';
import { Failure } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { StepButtons } from '@/components/ui/step-buttons';
import { StepProgress } from '@/components/ui/step-progress';
import { Text } from '@/components/ui/text';
import { useOnboarding } from '@/hooks/useOnboarding';
import { useSteps } from '@/hooks/useSteps';

const STEPS = [
	{ title: 'Where are you now?', lead: 'Pick whichever is closest.' },
	{
		title: 'What would you like to track?',
		lead: 'These appear in your check-in. You can change them any time.',
	},
	{ title: 'Make it easy', lead: 'All of this is optional.' },
];

export default function OnboardingScreen() {
	const { step, goToStep, scrollProps } = useSteps(0);
	const { form, symptoms, changeSymptom, hasAnsweredStage, finish, isFinishing, error } = useOnboarding();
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
		<Screen edges={['top', 'bottom']} roomy footer={footer} scrollProps={scrollProps}>
			<StepProgress step={step} count={STEPS.length} />
			<View className="gap-1">
				<Text variant="heading">{STEPS[step].title}</Text>
				<Text variant="muted">{STEPS[step].lead}</Text>
			</View>
			{step === 0 && <StageStep form={form} />}
			{step === 1 && <SymptomChooser ref={chooser} symptoms={symptoms} onChange={changeSymptom} />}
			{step === 2 && <RoutineStep />}
		</Screen>
	);
}
