import { useState } from 'react';
import { View } from '@/components/ui/elements';
import { RadioList } from '@/components/ui/list';
import { Live } from '@/components/ui/live';
import { Text } from '@/components/ui/text';

/** A question to think with. The reply opens under whichever answer she taps, and nothing is marked or kept. */
export default function Quiz({ question, options }) {
	const [chosen, setChosen] = useState(null);
	return (
		<View className="gap-2">
			<Text variant="strong" className="text-lg">
				{question}
			</Text>
			<Live message={options[chosen]?.[1]}>
				<RadioList
					label={question}
					options={options.map(([label, reply], value) => ({
						value,
						label,
						detail: value === chosen && <Text tone="primary">{reply}</Text>,
					}))}
					value={chosen}
					onChange={setChosen}
				/>
			</Live>
		</View>
	);
}
