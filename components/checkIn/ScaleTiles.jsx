import { useWatch } from 'react-hook-form';
import { AnswerTiles } from '@/components/ui/answer-tiles';
import { optionsOf } from '@/lib/options';

/** A field from 1 to 5, the best first. */
export default function ScaleTiles({ form, name, words, ...tiles }) {
	const value = useWatch({ control: form.control, name });
	return (
		<AnswerTiles
			{...tiles}
			options={optionsOf(words).reverse()}
			value={value}
			onChange={(chosen) => form.setValue(name, chosen)}
		/>
	);
}
