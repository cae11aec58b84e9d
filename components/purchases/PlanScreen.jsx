import { localDate } from '@evenkeel/core/dates';
import { isSubscription, PRODUCTS } from '@evenkeel/core/diary/plan';
import Benefits from '@/components/purchases/Benefits';
import ManageSubscription from '@/components/purchases/ManageSubscription';
import Offers from '@/components/purchases/Offers';
import { List, Row } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Banner } from '@/components/ui/tile';
import { usePlan } from '@/hooks/purchases/usePlan';
import { useTimeZone } from '@/hooks/useClock';
import { dayWithYear } from '@/lib/format';
import { appStore } from '@/services/purchases/appStore';

const STATES = { pending: 'Waiting for payment', active: 'Active', expired: 'Ended', refunded: 'Refunded' };

const stateOf = ({ product, state }) =>
	state === 'active' && !isSubscription(product) ? 'Paid' : STATES[state];

function termOf({ hasPlus, renews }) {
	if (!hasPlus) return { title: 'Plus ended', hint: 'Everything you logged is still here.' };
	return renews
		? { title: 'Renews', hint: `Change or cancel it under Subscriptions in ${appStore.name}.` }
		: { title: 'Ends', hint: 'It will not renew. Your diary and reports stay yours.' };
}

export default function PlanScreen() {
	const plan = usePlan();
	const timeZone = useTimeZone();
	const dayOf = (instant) => dayWithYear(localDate(instant, timeZone));
	const term = plan.plusExpiresAt ? termOf(plan) : null;

	return (
		<Screen>
			<Banner
				icon="star"
				label="Your plan"
				title={plan.hasPlus ? 'Evenkeel Plus' : 'Free'}
				detail={term?.hint ?? 'Your diary is yours on any plan, with no ads.'}
			/>
			{(term || plan.reportCredits > 0) && (
				<List>
					{term && <Row icon="calendar" title={term.title} value={dayOf(plan.plusExpiresAt)} />}
					{plan.reportCredits > 0 && (
						<Row icon="file-text" title="Report credits" value={`${plan.reportCredits}`} />
					)}
				</List>
			)}
			<ManageSubscription />
			<Benefits tier="plus" />
			<Offers products={plan.hasPlus ? [] : Object.keys(PRODUCTS)} />
			<Benefits tier="free" />
			{plan.purchases.length > 0 && (
				<Section title="Your purchases">
					<List>
						{plan.purchases.map((purchase) => (
							<Row
								key={purchase.id}
								title={PRODUCTS[purchase.product]}
								detail={dayOf(purchase.at)}
								value={stateOf(purchase)}
							/>
						))}
					</List>
				</Section>
			)}
		</Screen>
	);
}
