export const LIST_WORDS = {
	symptomDefs: {
		noun: 'symptom',
		title: 'Your symptoms',
		lead: 'Ticked symptoms appear in your check-in. If you untick one, its history is kept.',
		group: 'Symptoms to track',
		example: 'Such as restless legs',
	},
	triggerDefs: {
		noun: 'trigger',
		title: 'Your triggers',
		lead: 'A trigger is a yes or no about your day, and Patterns shows what goes with it. Ticked ones appear in your check-in.',
		group: 'Triggers to track',
		example: 'Such as a long drive',
	},
};
