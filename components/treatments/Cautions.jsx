import { router } from 'expo-router';
import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';
import { openChange, openTreatment } from '@/lib/treatmentRoutes';

const ANSWERS = {
	noProgestogen: {
		'Add my progestogen': () => openTreatment({}),
		'I had a hysterectomy': () => router.navigate('/more/about-you'),
	},
	overdueCoil: { 'It has been replaced': (treatment) => openChange(treatment, { type: 'refit' }) },
};

export default function Cautions({ value: { cautions, dismiss } }) {
	return cautions.map(({ kind, treatment, title, message }) => (
		<PromptCard
			key={kind + treatment.id}
			icon="info"
			tone="treatment"
			title={title}
			message={message}
			onDismiss={dismiss}
			dismissLabel="Put this away. It stays in Treatments."
		>
			{Object.entries(ANSWERS[kind]).map(([label, open]) => (
				<Button key={label} variant="secondary" size="small" className="grow" onPress={() => open(treatment)}>
					{label}
				</Button>
			))}
		</PromptCard>
	));
}
