import { REPORT_LIMITS } from '@evenkeel/core/reports/rules';
import { useState } from 'react';
import { View } from '@/components/ui/elements';
import { Input } from '@/components/ui/input';
import { ActionRow, List } from '@/components/ui/list';

export default function IdentityFields({ identity, onChange }) {
	const [isOpen, setIsOpen] = useState(false);
	const { name = '', born = '' } = identity;
	return (
		<List>
			<ActionRow
				icon="user"
				title="Name and date of birth"
				detail={[name, born].filter(Boolean).join(' · ') || 'Optional, for the printed page'}
				endIcon={isOpen ? 'chevron-up' : 'chevron-down'}
				onPress={() => setIsOpen(!isOpen)}
			/>
			{isOpen && (
				<View className="gap-3 p-4">
					<Input
						label="Your name"
						autoComplete="name"
						maxLength={REPORT_LIMITS.nameLength}
						value={name}
						onChangeText={(text) => onChange({ name: text, born })}
					/>
					<Input
						label="Date of birth"
						hint="Both stay on this device. They are never sent to Evenkeel."
						maxLength={REPORT_LIMITS.bornLength}
						value={born}
						onChangeText={(text) => onChange({ name, born: text })}
					/>
				</View>
			)}
		</List>
	);
}
