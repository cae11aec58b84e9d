import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useDiaryDownload } from '@/hooks/sync/useDiaryDownload';

/** Shown on a new phone until its first sync ends, wherever her diary would otherwise look empty. */
export default function DiaryOnItsWay() {
	const { isDownloading, retry } = useDiaryDownload();
	if (isDownloading) {
		return (
			<Notice
				icon="download"
				title="Your diary is on its way"
				message="Your earlier days are coming to this phone, the newest first."
			/>
		);
	}
	return (
		<Notice
			icon="download"
			title="Your diary is not all here yet"
			message="It is safe in your account, and will arrive when Evenkeel can connect."
		>
			<Button variant="outline" className="mt-2" onPress={retry}>
				Fetch it now
			</Button>
		</Notice>
	);
}
