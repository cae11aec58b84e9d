import { SOURCES } from '../library/sources.js';

// What the lessons cite beyond the library's sources.
const OWN_SOURCES = {
	mechanism: {
		publisher: 'Freedman',
		title: 'A review of how hot flashes arise',
		url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC4612529',
	},
	societyCbt: {
		publisher: 'British Menopause Society',
		title: 'CBT for menopausal symptoms',
		url: 'https://thebms.org.uk/publications/tools-for-clinicians/cognitive-behaviour-therapy-cbt-menopausal-symptoms/',
	},
	selfHelpTrial: {
		publisher: 'MENOS 2 trial',
		title: 'Group and self-help CBT for hot flushes and night sweats',
		url: 'https://pubmed.ncbi.nlm.nih.gov/22336748/',
	},
	workTrial: {
		publisher: 'MENOS@Work trial',
		title: 'Self-help CBT for working women',
		url: 'https://eprints.nottingham.ac.uk/id/eprint/52315',
	},
	onlookers: {
		publisher: 'Maturitas',
		title: 'Men and women’s perceptions of hot flushes within social situations',
		url: 'https://doi.org/10.1016/j.maturitas.2011.01.015',
	},
	sleepTrial: {
		publisher: 'MsFLASH trial',
		title: 'CBT for insomnia in women with hot flashes',
		url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC4935624',
	},
	sleepCycles: {
		publisher: 'Merck Manual',
		title: 'Stages of the sleep cycle',
		url: 'https://www.merckmanuals.com/en-ca/home/multimedia/figure/neu_sleep_stages',
	},
};

export const lessonSources = (keys) => keys.map((key) => OWN_SOURCES[key] ?? SOURCES[key]);
