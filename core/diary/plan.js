/** Whether Plus is in force at an instant. The phone asks too, so a lapse holds offline. */
export function hasPlus({ tier, plusExpiresAt }, now) {
	return tier === 'plus' && Date.parse(plusExpiresAt) > new Date(now).getTime();
}
