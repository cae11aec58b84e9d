// What she can record, by stored value, in the words that screens, reports and files use.

export const STAGES = {
	perimenopause: 'Perimenopause',
	menopause: 'Menopause',
	post_menopause: 'Post-menopause',
	surgical: 'After surgery or treatment',
	not_sure: 'Not sure',
};

export const GOALS = {
	hotFlashes: 'Hot flashes and sweats',
	sleep: 'Sleeping better',
	mood: 'Mood and anxiety',
	periods: 'Changing periods',
	treatment: 'Whether a treatment helps',
	doctor: 'Talking to my doctor',
};

export const SLEEP_QUALITIES = { 1: 'Very poor', 2: 'Poor', 3: 'Okay', 4: 'Good', 5: 'Very good' };

export const MOODS = { 1: 'Very low', 2: 'Low', 3: 'Okay', 4: 'Good', 5: 'Very good' };

export const MOOD_TAGS = { anxious: 'Anxious', irritable: 'Irritable', low: 'Low', calm: 'Calm' };

export const SEVERITIES = { 1: 'Mild', 2: 'Moderate', 3: 'Severe' };

export const FLAGS = {
	period: 'Period or bleeding',
	lateEvening: 'Late evening',
	alcohol: 'Alcohol',
	caffeine: 'Caffeine',
	exercise: 'Exercise',
};

export const FLOWS = { spotting: 'Spotting', light: 'Light', medium: 'Medium', heavy: 'Heavy' };

export const EPISODE_TYPES = { hot_flash: 'Hot flash', anxiety: 'Anxiety' };

export const AFTER_RATINGS = { 1: 'No better', 2: 'A little better', 3: 'Much better' };

export const TREATMENT_KINDS = {
	hormone: 'Hormone therapy',
	medicine: 'Medicine',
	supplement: 'Supplement',
	other: 'Other change',
};

export const MEDICAL_CONTEXT = {
	hysterectomy: 'Hysterectomy',
	ovariesRemoved: 'Ovaries removed',
	ablation: 'Endometrial ablation',
	hormonalContraception: 'Hormonal contraception',
	hormonalCoil: 'Hormonal coil (IUD)',
	pregnancy: 'Pregnant or breastfeeding',
	pcos: 'PCOS',
	hypothalamicAmenorrhea: 'Hypothalamic amenorrhea',
	breastCancer: 'Breast cancer',
	cancerTreatment: 'Cancer treatment',
	bloodClots: 'Blood clots',
	migraineWithAura: 'Migraine with aura',
};

export const DISCLAIMER =
	'Evenkeel does not diagnose, treat or replace medical care. If something worries you, please talk to a doctor or nurse.';
