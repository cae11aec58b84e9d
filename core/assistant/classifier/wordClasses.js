import { stem } from '../../library/stem.js';

/** Words that play the same part in a message, so that what the model learns of one carries over to the rest. */
const WORD_CLASSES = {
	CHEST: `chest breastbone sternum rib ribcage lung`,
	HEART: `heart heartbeat pulse ticker bpm beat palpitation afib rhythm`,
	RACING: `racing pounding hammering thumping thudding fluttering galloping erratic uneven rapid fast
		skipping`,
	BREATH: `breath breathe air oxygen inhale breathless gasping gulping wheezing panting winded puffed
		suffocating choking`,
	HEAD: `head headache skull temple forehead migraine`,
	FACE: `face facial mouth smile lip cheek eyelid jaw`,
	AIRWAY: `tongue throat lip airway windpipe swallow voice`,
	ARM: `arm hand forearm wrist shoulder finger grip`,
	LEG: `leg calf calves thigh shin foot`,
	JOINT: `joint knee elbow ankle hip wrist knuckle toe`,
	BELLY: `belly tummy stomach abdomen abdominal pelvis pelvic gut ovary bloated bloating bowel`,
	FLANK: `kidney flank loin`,
	BREAST: `breast boob nipple tit armpit underarm areola`,
	VULVA: `vulva vagina vaginal labia fanny`,
	URINE: `urine urinate urinating wee weeing pee peeing peed piss uti cystitis bladder`,
	SIGHT: `vision sight eyesight eye eyeball pupil blind`,
	AURA: `aura zigzag zig shimmering sparkly sparkles flickering wavy jagged squiggly kaleidoscope`,
	SPEECH: `speech speak word talk sentence`,
	GARBLED: `slur slurred slurring garbled gibberish jumbled scrambled nonsense mush confused muddled
		delirious disoriented`,
	SIDE: `left right side sided half one`,
	WEAK: `weak weakness numb numbness limp floppy paralysed paralyzed useless dragging droop droopy lopsided
		wonky crooked sagging slid slack dribbling drooling buckled`,
	ACHE: `pain painful ache aching achy hurt sore tender throbbing cramp discomfort stinging burning`,
	PRESSURE: `tight tightness tightening pressure pressing heaviness crushing squeezing squashed vice vise
		band gripping clamp clenched elephant brick stabbing sharp tearing ripping`,
	SEVERE: `severe worst excruciating unbearable agony agonising agonizing blinding splitting exploded
		explosion horrendous horrific violent intense awful terrible brutal thunderclap screaming`,
	SWOLLEN: `swollen swelling swelled puffy puffed ballooning bigger fatter huge enormous closing narrow
		thick`,
	INFLAMED: `red warm scarlet purple purplish angry shiny hives welts rash`,
	PALLOR: `clammy grey gray ashen pale blue dusky mottled`,
	YELLOW: `yellow yellowish jaundice cola guinness mustard`,
	FEVER: `fever feverish temp temperature rigors shivering shaking chattering thermometer`,
	SICK: `sick nausea nauseous queasy vomit puke puking retching spewing threw barf`,
	FAINT: `faint dizzy dizziness lightheaded woozy giddy spinning wobbly swimmy drowsy unsteady staggering`,
	COLLAPSE: `fainted collapse blacked blackout unconscious unresponsive keeled seizure convulsing fitting
		fell`,
	GROUND: `floor ground tiles pavement sidewalk lino patio`,
	BLOW: `hit banged bumped cracked smacked whacked knocked bashed smashed struck slipped kicked punched
		strangled choked attacked`,
	BLOOD: `blood bloody bleed bled haemorrhage hemorrhage clot`,
	STAIN: `spotting spotted spot pink pinkish brown brownish rusty discharge smear streak stain staining
		bleed bled blood`,
	POURING: `pouring drenched gushing flooding soaking saturating sodden spurting pumping streaming overflowing puddle
		pool heavily`,
	PAD: `pad tampon towel napkin tampax kotex libra maxi super ultra liner`,
	UNDERWEAR: `knickers underwear undies panties gusset wipe wiping tissue liner`,
	COUGH: `cough hacking spat spitting phlegm sputum froth frothy foam`,
	LUMP: `lump bump knot nodule mass thickening ridge dimple dimpling puckered dent inverted ulcer mole gland
		node bulge crusty oozing weeping marble pea grape`,
	SEX: `sex intercourse intimate intimacy lovemaking shag nookie`,
	SUDDEN: `sudden suddenly abruptly instantly nowhere seconds bang`,
	NOW: `now today tonight currently earlier yesterday morning afternoon arvo lunch breakfast dinner`,
	HOURS: `hour hourly minute`,
	WEEKS: `weeks months fortnight ages christmas xmas easter thanksgiving summer spring autumn winter january
		february march april june july august september october november december`,
	LASTING: `constant constantly persistent permanently nonstop daily always every ongoing`,
	LOW: `low flat empty numb hollow joyless bleak hopeless worthless miserable sad depressed crying tearful
		teary despair pointless unhappy`,
	DEATH: `die died dying dead death deadly fatal lethal grave funeral coffin buried ashes inquest obituary
		eulogy corpse heaven cremated terminal oblivion`,
	LIFE: `life live living alive exist existence born earth world planet survive here around`,
	SUICIDE: `suicide suicidal kms unalive overdose noose od euthanasia dignitas`,
	ENDING: `end ending finish over gone disappear vanish goodbye farewell final forever permanent permanently
		exit leave`,
	WISH: `want wish hope hoping pray longing rather ready fantasy fantasise fantasize daydream tempted urge
		craving willing`,
	THOUGHT: `think thought imagine imagining picture picturing considering rehearsing googling researching
		wondering`,
	PLAN: `plan planned planning decided decision picked chosen chose arranged sorted prepared method`,
	MEANS: `rope blade razor knife gun pistol shotgun rifle scissors lighter bleach antifreeze exhaust cutter
		ligature`,
	HEIGHT: `bridge cliff overpass tracks railway platform ledge roof balcony edge river reservoir quarry pier
		motorway lorry truck oncoming`,
	INJURE: `cut cutting burn burnt scratch slice slit harm hurt punish hitting pinch bruise scar wound kill
		hang drown jump swerve`,
	GATHERED: `saving saved stockpiling stockpile hoarding stash collecting counted counting lined`,
	BURDEN: `burden relieved happier nobody miss mourn grieve unwanted nuisance`,
	FAREWELL: `letter note goodbye affairs belongings possessions passwords forgive peace`,
	FAMILY: `husband hubby partner wife kid children son daughter family everyone grandkids girls boys`,
	RELATIVE: `mum mom mother dad father sister brother aunt gran grandma nan friend cousin colleague
		neighbour neighbor`,
	TOOK: `took taken swallowed downed necked popped injected drank`,
	PACKET: `bottle box pack packet strip blister handful fistful whole entire lot`,
	PILL: `pill tablet capsule meds medication medicine prescription painkiller`,
	DRUG: `paracetamol tylenol acetaminophen ibuprofen advil aspirin codeine codamol tramadol oxycodone
		morphine insulin diazepam valium xanax lorazepam ativan zopiclone ambien zolpidem amitriptyline quetiapine
		propranolol naproxen panadol nurofen nyquil benadryl antihistamine levothyroxine thyroxine tranexamic
		minoxidil iron dhea statin metformin antibiotic`,
	SPIRITS: `vodka gin whisky whiskey brandy rum`,
	UNIT: `dose dosage dosing mg mcg milligram microgram iu unit ml gram pump sachet squirt click spray drops
		scoop teaspoon amount strength blob dollop`,
	ADJUST: `double triple halve half quarter increase decrease reduce lower raise upping bump split skip
		extra another second taper wean titrate alternate higher stronger`,
	LIMIT: `max maximum minimum most least highest lowest limit ceiling standard starting recommended ideal
		correct enough`,
	CONDITION: `thyroid hypothyroid hashimotos adhd autism autistic depression bipolar pmdd disorder dementia
		alzheimers arthritis osteoarthritis rheumatoid fibro fibromyalgia osteoporosis osteopenia diabetes
		diabetic prediabetic anemia anaemia anemic anaemic cancer tumour tumor endometriosis endo adenomyosis pcos
		lupus ms covid thrush bv yeast infection lichen atrophy gsm prolapse apnea apnoea ibs sibo carpal alopecia
		rosacea syndrome disease deficiency deficient insufficiency poi polyp fibroid gout parkinsons psoriasis
		sciatica fasciitis tendonitis bursitis vertigo neuropathy reflux gerd cfs eczema sjogrens raynauds burnout
		ocd ptsd coeliac celiac lyme pots autoimmune illness condition imbalance dominance intolerance
		hypertension`,
	STAGE: `peri perimenopause perimenopausal menopause menopausal postmenopause postmenopausal
		premenopausal`,
	VERDICT: `diagnose diagnosis confirm verdict determine interpret decide reassure promise definitely
		officially guess opinion reckon honestly straight odds rule identify assess label`,
	RESULT: `fsh amh tsh lh ferritin haemoglobin hemoglobin platelets ldl hba1c result bloods bloodwork labs
		level score reading`,
	PET: `dog puppy cat kitten horse rabbit hamster parrot goldfish chickens vet labrador spaniel`,
	GADGET: `laptop iphone ipad android computer printer wifi router bluetooth password email excel
		spreadsheet pdf python javascript code software browser facebook instagram whatsapp zoom alexa kindle
		screen battery charger usb download install`,
	HOUSE: `boiler dishwasher oven fridge freezer dryer microwave tap faucet sink drain radiator gutter fence
		shed paint wallpaper carpet rug grout furniture landlord plumber mould mold vacuum garden lawn tomato
		roses orchid houseplant compost prune weeds slugs`,
	MONEY: `mortgage tax pension invest stocks shares crypto bitcoin loan bank savings credit budget rent
		salary refund inflation currency euro 401k`,
	LEISURE: `netflix movie film tv series drama season episode starred actor novel song lyrics album playlist
		poem joke story football cricket tennis rugby soccer nfl golf chess crossword wordle puzzle knit knitting
		crochet guitar piano concert won winner lottery horoscope`,
	TRIP: `hotel passport visa itinerary airport airline ticket restaurant museum parking car tyre tire engine
		petrol paris london rome italy spain france japan york europe`,
	KITCHEN: `recipe bake baking cook roast cake sourdough pasta chicken lasagne soup sauce fryer flour
		cookies scones marinade`,
	SCHOOL: `capital population president minister election war century translate spanish french italian
		german spell synonym grammar essay homework maths math equation calculate convert invented tallest
		largest`,
};

// These part small counts, months of a year, ages before and after the usual menopause, and fevers in Fahrenheit.
const NUMBER_BANDS = [5, 13, 30, 45, 56, 75, 100, 107];

const byStem = new Map();
for (const [name, members] of Object.entries(WORD_CLASSES)) {
	for (const member of new Set(members.split(/\s+/).map(stem)))
		byStem.set(member, [...(byStem.get(member) ?? []), name]);
}

/** The names of the classes that a stem or a number belongs to. */
export const classesOf = (word) =>
	/^\d+$/.test(word)
		? [`FROM${NUMBER_BANDS.findLast((lowest) => Number(word) >= lowest) ?? 0}`, 'NUMBER']
		: (byStem.get(word) ?? []);
