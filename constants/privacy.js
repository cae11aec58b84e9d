// Every sentence here is a promise about the code. docs/privacy.md says where each is kept.
export const PRIVACY_FACTS = {
	'What is stored': [
		{
			icon: 'user',
			title: 'Your account',
			text: 'Your email address, time zone and settings, the model or browser of each signed-in device, and what you enter under About you. Evenkeel never asks for your contacts or location. A name and date of birth that you type for a report stay on that device.',
		},
		{
			icon: 'book',
			title: 'Your diary',
			text: 'Check-ins, notes, episodes, treatments, doses, appointments, check-ups and measurements, and the patterns found in them. What you write in the course is as private as a note. If you link your health data, only sleep is read, and only the hours that you save are kept.',
		},
		{
			icon: 'message-circle',
			title: 'Chat, reports and purchases',
			text: 'Your questions and their answers, your doctor reports, and what you have bought. Evenkeel never sees your card details.',
		},
	],
	'Where it is kept': [
		{
			icon: 'smartphone',
			title: 'On this phone',
			text: 'A full copy, so that Evenkeel works offline. Signing out removes it, unless some entries are still waiting to sync.',
		},
		{
			icon: 'server',
			title: 'On Evenkeel’s server',
			text: 'A second copy, so that a lost phone does not lose your diary. It is encrypted on the way there and back.',
		},
		{
			icon: 'archive',
			title: 'In backups',
			text: 'The server is backed up in case it fails. Each backup is deleted within 30 days, and anything that you have deleted goes with it.',
		},
	],
	'Who can see it': [
		{
			icon: 'mail',
			title: 'You',
			text: 'Signing in takes a code from your email, so anyone who can read your email could sign in too.',
		},
		{
			icon: 'tool',
			title: 'The people who run the server',
			text: 'Your diary is not end-to-end encrypted, so they could read the database. The server’s logs hold nothing that you have logged or asked.',
		},
		{
			icon: 'help-circle',
			title: 'The assistant',
			text: 'It sees your diary only while “Use my history” is on, as a 30-day summary without your notes. Your questions are read on Evenkeel’s own server. If a second server is offered to reword answers, it gets them only after you agree, and never your diary or who you are.',
		},
		{
			icon: 'eye-off',
			title: 'No one else',
			text: 'The mail service sees your address and sign-in code, and the app store sees your purchases and a random account number. Neither gets your diary. Reminders, emails and file names say nothing about your health, unless you ask a reminder to name a medicine.',
		},
	],
	'Your choices': [
		{
			icon: 'share',
			title: 'Take it with you',
			text: 'Export everything at any time, free. Anyone who has an exported file or a report can read it.',
		},
		{
			icon: 'trash-2',
			title: 'Leave for good',
			text: 'Deleting your account removes it from the server and this phone at once, and from backups within 30 days. Your other phones clear themselves when Evenkeel next connects on them. Only a scrambled mark of each payment stays, tied to no account, so that it cannot be used twice.',
		},
	],
};

export const DELETION_FACTS = [
	{
		icon: 'server',
		title: 'Everything goes, at once',
		text: 'Your diary, treatments, chat and reports are removed from the server and this phone, and leave the backups within 30 days. This cannot be undone.',
	},
	{
		icon: 'smartphone',
		title: 'Your other phones follow',
		text: 'They clear themselves when Evenkeel next connects on them. Files that you have saved or shared stay where you put them.',
	},
	{
		icon: 'credit-card',
		title: 'A subscription is not cancelled',
		text: 'If you have Plus, cancel it in the App Store or Google Play, or it will renew. Unused report credits are lost.',
	},
];
