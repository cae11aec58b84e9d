import { View } from '@/components/ui/elements';

/** Covers the app. iOS has its own, in TopLayer.ios.jsx. */
export default function TopLayer({ children }) {
	return <View className="absolute inset-0">{children}</View>;
}
