import { suggestMedicines } from '@evenkeel/core/treatments/catalogue';
import { FORMS, MEDICINE_CLASSES } from '@evenkeel/core/treatments/vocabulary';
import { capitalised } from '@evenkeel/core/words';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { doseIcon } from '@/components/doses/doseIcon';
import { View } from '@/components/ui/elements';
import { Input } from '@/components/ui/input';
import { ActionRow, List } from '@/components/ui/list';
import { inHerEnglish } from '@/services/english';

function detailOf({ name, ingredient, medicineClass, form }) {
	const what = name.toLowerCase().includes(ingredient)
		? MEDICINE_CLASSES[medicineClass]
		: capitalised(ingredient);
	return `${what} · ${FORMS[form].label}`;
}

/** A treatment's name, with the medicines that she may be typing. Any other name works too. */
export default function NameField({ control, onBeforeChange }) {
	const { field, fieldState } = useController({ control, name: 'name' });
	const [typed, setTyped] = useState('');
	const suggestions = suggestMedicines(typed).filter(({ name }) => name !== typed.trim());

	function change(name, stillTyping) {
		onBeforeChange('name', name);
		field.onChange(name);
		setTyped(stillTyping ? name : '');
		if (!stillTyping) Keyboard.dismiss();
	}

	return (
		<View className="gap-2">
			<Input
				label="Name"
				placeholder="A brand, an ingredient or anything else"
				autoCorrect={false}
				value={field.value}
				onChangeText={(name) => change(name, true)}
				error={fieldState.error?.message}
			/>
			{suggestions.length > 0 && (
				<List role="group" aria-label="Suggestions">
					{suggestions.map((product) => (
						<ActionRow
							key={product.name}
							icon={doseIcon({ treatment: product })}
							tone="treatment"
							title={product.name}
							detail={detailOf(product)}
							endIcon="arrow-up-left"
							onPress={() => change(inHerEnglish(product.name), false)}
						/>
					))}
				</List>
			)}
		</View>
	);
}
