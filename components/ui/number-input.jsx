import { useState } from 'react';
import { Input } from '@/components/ui/input';

const numberIn = (text) => (text.trim() === '' ? null : Number(text.replace(',', '.')));

/** An Input whose value is a number: null while it is empty, and NaN for anything else, which a schema refuses. */
export function NumberInput({ value, onChange, ...props }) {
	const [typed, setTyped] = useState('');

	function change(text) {
		setTyped(text);
		onChange(numberIn(text));
	}

	// What she typed stays while it means the value, so that "0." is not tidied away under her thumb.
	const text = Object.is(numberIn(typed), value) ? typed : String(value ?? '');
	return (
		<Input
			inputMode="numeric"
			maxLength={6}
			selectTextOnFocus
			value={text}
			onChangeText={change}
			{...props}
		/>
	);
}
