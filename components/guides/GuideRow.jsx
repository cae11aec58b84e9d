import { counted } from '@evenkeel/core/words';
import { router } from 'expo-router';
import { ActionRow } from '@/components/ui/list';

export default function GuideRow({ guide, detail, open = router.navigate }) {
	const { id, icon, tone, title, use, minutes } = guide;
	return (
		<ActionRow
			icon={icon}
			tone={tone}
			title={title}
			detail={detail ?? `${counted(minutes, 'minute')} · ${use}`}
			endIcon="play"
			onPress={() => open(id === 'cooldown' ? '/cooldown' : `/guide/${id}`)}
		/>
	);
}
