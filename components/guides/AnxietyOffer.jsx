import { guideWithId } from '@evenkeel/core/guides/catalogue';
import GuideRow from '@/components/guides/GuideRow';
import { KeepClear } from '@/components/ui/keep-clear';
import { List } from '@/components/ui/list';
import { useIsUnguided } from '@/hooks/guides/useRecentAnxiety';

export default function AnxietyOffer({ episode }) {
	if (!useIsUnguided(episode)) return null;
	return (
		<KeepClear>
			<List>
				<GuideRow guide={guideWithId('anxiety')} />
			</List>
		</KeepClear>
	);
}
