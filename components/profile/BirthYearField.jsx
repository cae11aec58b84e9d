import { useState } from 'react';
import { Input } from '@/components/ui/input';
import { useProfileChange, useUser } from '@/hooks/diary/useUser';
import { useToday } from '@/hooks/useClock';

const AGES = { least: 12, most: 110 };

export default function BirthYearField() {
	const { birthYear } = useUser();
	const changeProfile = useProfileChange();
	const thisYear = Number(useToday().slice(0, 4));
	const [typed, setTyped] = useState(null);
	const [hasLeft, setHasLeft] = useState(false);
	const isYear = (text) =>
		/^\d{4}$/.test(text) && thisYear - text >= AGES.least && thisYear - text <= AGES.most;
	const isWrong = typed && !isYear(typed) && (hasLeft || typed.length === 4);

	function type(text) {
		setTyped(text);
		setHasLeft(false);
		if (!text || isYear(text)) changeProfile({ birthYear: text ? Number(text) : null });
	}

	return (
		<Input
			label="Year you were born"
			hint="Optional. Guidance on cycles differs by age."
			error={isWrong ? 'Write the year in full, such as 1974.' : undefined}
			inputMode="numeric"
			maxLength={4}
			value={typed ?? String(birthYear ?? '')}
			onChangeText={type}
			onBlur={() => setHasLeft(true)}
		/>
	);
}
