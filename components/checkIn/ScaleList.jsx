import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { RadioList } from '@/components/ui/list';
import { cn } from '@/lib/cn';
import { optionsOf } from '@/lib/options';

const BARS = [1, 2, 3, 4, 5];

function Level({ value }) {
	return (
		<View className="mr-3 flex-row items-end gap-0.5">
			{BARS.map((bar) => (
				<View
					key={bar}
					className={cn('w-1 rounded-full', bar <= value ? 'bg-primary' : 'bg-border')}
					style={{ height: 5 + 3 * bar }}
				/>
			))}
		</View>
	);
}

/** A field from 1 to 5, the best first. Its bars can be read without glasses. */
export default function ScaleList({ form, name, label, words }) {
	const value = useWatch({ control: form.control, name });
	const options = optionsOf(words)
		.reverse()
		.map((option) => ({ ...option, picture: <Level value={option.value} /> }));
	return (
		<RadioList
			label={label}
			options={options}
			value={value}
			onChange={(chosen) => form.setValue(name, chosen)}
		/>
	);
}
