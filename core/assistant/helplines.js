const line = (purpose, name, number) => ({ purpose, name, number });

const emergency = (number) => line('emergency', 'Emergency services', number);

/** By region code. 111 is for emergencies in New Zealand but for advice in the UK, so always show the country. */
export const HELPLINES = {
	US: {
		country: 'United States',
		lines: [emergency('911'), line('crisis', 'Crisis line, call or text', '988')],
	},
	CA: { country: 'Canada', lines: [emergency('911'), line('crisis', 'Crisis line, call or text', '988')] },
	GB: {
		country: 'United Kingdom',
		lines: [
			emergency('999'),
			line('crisis', 'Samaritans crisis line', '116 123'),
			line('advice', 'NHS urgent advice (England)', '111'),
		],
	},
	IE: { country: 'Ireland', lines: [emergency('112'), line('crisis', 'Samaritans crisis line', '116 123')] },
	AU: {
		country: 'Australia',
		lines: [
			emergency('000'),
			line('crisis', 'Lifeline crisis line', '13 11 14'),
			line('advice', 'healthdirect advice', '1800 022 222'),
		],
	},
	NZ: {
		country: 'New Zealand',
		lines: [
			emergency('111'),
			line('crisis', 'Crisis line, call or text', '1737'),
			line('advice', 'Healthline advice', '0800 611 116'),
		],
	},
};
