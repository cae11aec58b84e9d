import { nextLesson } from '@evenkeel/core/course/outline';
import { useMutation } from '@tanstack/react-query';
import { lessonPlaceName } from '@/constants/drafts';
import { useAccount } from '@/hooks/account/useAccount';
import { useSteps } from '@/hooks/useSteps';
import { goBack } from '@/lib/goBack';
import { showFailure } from '@/lib/toast';

async function finishLesson(diary, id) {
	await diary.save('finishedLessons', [{ id, finishedAt: new Date().toISOString() }]);
	await diary.local.set(lessonPlaceName(id), null);
	const finished = await diary.read('finishedLessons');
	const [{ courseOnToday = null }] = await diary.read('user');
	if (courseOnToday === null) await diary.updateProfile({ courseOnToday: true });
	if (!nextLesson(finished)) await diary.updateProfile({ courseOnToday: false });
}

/** Turns a lesson's pages, and keeps her place for next time. */
export function useLesson(id, firstPage) {
	const { diary } = useAccount();
	const { step, goToStep, scrollProps } = useSteps(firstPage);
	const finishing = useMutation({
		mutationFn: () => finishLesson(diary, id),
		onSuccess: () => goBack('/more/course'),
		onError: showFailure,
	});

	function turnTo(page) {
		goToStep(page);
		diary.local.set(lessonPlaceName(id), page).catch(showFailure);
	}

	return {
		page: step,
		turnTo,
		scrollProps,
		finish: () => finishing.mutate(),
		isFinishing: finishing.isPending,
	};
}
