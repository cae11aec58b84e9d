import { Notice } from '@/components/ui/notice';

export default function HeadsUp({ value: headsUp }) {
	return <Notice tone="warm" icon="cloud" title="A gentle heads-up" message={headsUp.text} />;
}
