import { Image, View } from 'react-native';
import { cn } from '@/lib/cn';
import { useColors } from '@/lib/theme';

const MARK = require('@/assets/images/mark.png');

/** Evenkeel's boat, under the sun or the moon. */
export default function Boat({ isDark }) {
	return (
		<View aria-hidden className="h-16 w-16 justify-end">
			<View className={cn('absolute right-0 top-0 h-10 w-10 rounded-full', isDark ? 'bg-moon' : 'bg-sun')} />
			<Image
				source={MARK}
				tintColor={useColors().primary}
				resizeMode="contain"
				style={{ width: 47, height: 56 }}
			/>
		</View>
	);
}
