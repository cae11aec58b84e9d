import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useRef } from 'react';
import { View } from '@/components/ui/elements';

const zones = new Set();

/** A ref for a control that no toast may cover. */
export function useKeepClear() {
	const ref = useRef(null);
	const navigation = use(NavigationContext);
	useEffect(() => {
		const zone = { ref, navigation };
		zones.add(zone);
		return () => zones.delete(zone);
	}, [navigation]);
	return ref;
}

/** A view that no toast may cover. */
export function KeepClear(props) {
	return <View ref={useKeepClear()} collapsable={false} {...props} />;
}

/** The `{ top, bottom }` of each such control on the screen in view. */
export const measureZones = () =>
	[...zones]
		.filter(({ ref, navigation }) => ref.current && (navigation?.isFocused() ?? true))
		.map(({ ref }) => ref.current.getBoundingClientRect());
