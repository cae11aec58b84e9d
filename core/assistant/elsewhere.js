import { words } from '../library/language/patterns.js';

/** Errands and pastimes, which can mention work, food or a partner without being about her health. */
export const ELSEWHERE = words`recipes?,
	(write|draft|compose|translate|book|order|fix|install|reset|solve|calculate|convert|plan) (me )?(a|an|my|the|this|some|\d+),
	who (won|is|was|wrote|sang|plays), capital of, weather (in|today|tomorrow|for|like|going), forecast,
	netflix, movies?, films?, tv, series, novels?, songs?, playlist, poem, joke, football, cricket, tennis,
	stocks?, shares, crypto*, bitcoin, mortgage, tax*, pension, invest(ing|ments?)?, insurance, laptop, iphone,
	phone, printer, wifi, router, password, excel, spreadsheet, python, javascript, car, tyres?, tires?,
	boiler, dishwasher, washing machine, oven, tap, faucet, dogs?, puppy, cats?, kitten,
	plants?(?! (based|estrogen*)), garden, lawn, tomato*, roses, paint*, carpet, rug, stains?, gifts?,
	presents?, birthday, anniversary, wedding, restaurants?, hotels?, flights? to, cheap*, passport, visa,
	homework, essay, cv, resume, cover letter, pay rise, bake, baking, cook, roast, cake, sourdough, pair*,
	horoscope, lottery, election, vote, president, crossword, shoes, a raise, toddler, radiator, dye,
	(wine|beer) ~2 with, under \d+(?= [.?]|$| (quid|dollars|bucks))(?<!4[05]), renaissance, packing list,
	itinerary, knit*, crochet, sew*, wool(?<!cotton wool), diy, guitar, museum, parking, train times?,
	podcasts? (about|on) (history|crime), tiktok account, instagram, facebook, whatsapp, email (to|account),
	rent, bank, credit card, budget, spell, synonym, rhyme, history of (the|rome), planet, population,
	flash drive, percent*(?! of women), maths?, fractions?`;
