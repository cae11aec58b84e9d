import { EPISODE_ICONS } from '@/constants/episodes';

const ICONS_BY_TONE = {
	warm: {
		'hot-flashes': 'thermometer',
		hot_flash: EPISODE_ICONS.hot_flash,
		'night-sweats': 'cloud-drizzle',
		'joint-aches': 'joint',
		headaches: 'zap',
		palpitations: 'heart',
		'itchy-skin': 'feather',
		alcohol: 'glass',
		caffeine: 'coffee',
	},
	sleep: {
		sleep: 'moon',
		roughNight: 'moon',
		sleepQuality: 'moon',
		sleepHours: 'clock',
		timesWoken: 'eye',
		tiredness: 'battery',
		'brain-fog': 'cloud',
		dizziness: 'spiral',
		lateEvening: 'sunset',
	},
	mood: {
		mood: 'smile',
		lowMood: 'cloud-rain',
		anxiety: EPISODE_ICONS.anxiety,
		'anxious-feelings': 'activity',
		'mood-swings': 'shuffle',
	},
	period: {
		period: 'droplet',
		bloating: 'maximize-2',
		'tender-breasts': 'shield',
		'vaginal-dryness': 'sun',
		'low-libido': 'flame',
		'bladder-trouble': 'waves',
	},
	treatment: { treatment: 'pill', exercise: 'weight' },
	primary: { trigger: 'tag' },
};

const SUBJECTS = new Map(
	Object.entries(ICONS_BY_TONE).flatMap(([tone, icons]) =>
		Object.entries(icons).map(([id, icon]) => [id, { icon, tone }]),
	),
);

const HER_OWN = { icon: 'edit-3', tone: 'primary' };

/** The `{ icon, tone }` of a symptom, a flag, an episode type or a subject such as sleep, by its id. */
export const subjectOf = (id) =>
	SUBJECTS.get(id) ?? (id.startsWith('trigger-') ? SUBJECTS.get('trigger') : HER_OWN);
