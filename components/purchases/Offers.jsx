import { isSubscription, PRODUCTS } from '@evenkeel/core/diary/plan';
import { useState } from 'react';
import RenewalTerms from '@/components/purchases/RenewalTerms';
import ShopNotice from '@/components/purchases/ShopNotice';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { RadioList } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useShop } from '@/hooks/purchases/useShop';
import { useIsOnline } from '@/hooks/useIsOnline';

const PERIODS = { plus_year: 'a year', plus_month: 'a month', report_single: 'once' };

const priceOf = ({ product, price }) => `${price} ${PERIODS[product]}`;

function Choice({ offers, shop, disabled }) {
	const [product, setProduct] = useState(offers[0].product);
	const chosen = offers.find((offer) => offer.product === product) ?? offers[0];
	const renews = isSubscription(chosen.product);
	return (
		<>
			<RadioList
				label="What to buy"
				options={offers.map((offer) => ({
					value: offer.product,
					label: PRODUCTS[offer.product],
					detail: priceOf(offer),
				}))}
				value={chosen.product}
				onChange={setProduct}
			/>
			<ShopNotice shop={shop} />
			<Button busy={shop.busyWith in PRODUCTS} disabled={disabled} onPress={() => shop.buy(chosen.product)}>
				{renews ? `Subscribe for ${priceOf(chosen)}` : `Buy one report for ${chosen.price}`}
			</Button>
			{renews ? (
				<RenewalTerms price={priceOf(chosen)} />
			) : (
				<Text variant="caption" className="text-center">
					No subscription. If a report fails, you keep the credit.
				</Text>
			)}
		</>
	);
}

/** Buying and restoring. `products` are the ones to offer, the first of them chosen to begin with. */
export default function Offers({ products }) {
	const shop = useShop();
	const isOnline = useIsOnline();
	const { data: onSale, isPending, refetch } = shop.offers;

	if (isPending) return <Skeleton cards={1} />;
	if (!onSale) {
		return (
			<Notice tone="error" message="The store’s prices did not load. Check your connection.">
				<Button variant="secondary" className="mt-2" onPress={() => refetch()}>
					Try again
				</Button>
			</Notice>
		);
	}
	if (onSale.length === 0)
		return (
			<Notice message="Purchases are not available in this version of Evenkeel. Everything free works in full." />
		);

	const offers = products.flatMap((product) => onSale.filter((offer) => offer.product === product));
	return (
		<View className="gap-3">
			{!isOnline && <Notice icon="wifi-off" message="You are offline. Connect to buy or restore." />}
			{offers.length > 0 ? (
				<Choice offers={offers} shop={shop} disabled={!isOnline} />
			) : (
				<ShopNotice shop={shop} />
			)}
			<Button
				variant="outline"
				busy={shop.busyWith === 'restore'}
				disabled={!isOnline}
				onPress={shop.restore}
			>
				Restore purchases
			</Button>
		</View>
	);
}
