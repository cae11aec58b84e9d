import CodeForm from '@/components/auth/CodeForm';
import EmailForm from '@/components/auth/EmailForm';
import PrivacyLink from '@/components/privacy/PrivacyLink';
import { Seascape, useIsBoatBelow } from '@/components/ui/art/seascape';
import { Card } from '@/components/ui/card';
import { View } from '@/components/ui/elements';
import { IconDisc } from '@/components/ui/icon-disc';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useSession } from '@/hooks/account/useSession';
import { useCodeRequest, useSignInStep } from '@/hooks/auth/useSignIn';
import { useHasLargeText } from '@/lib/theme';

const PROMISES = [
	['clock', 'primary', 'Check in for ten seconds a day'],
	['link-2', 'warm', 'See what goes with what, in plain words'],
	['file-text', 'treatment', 'Take one clear page to your doctor'],
	['lock', 'sleep', 'No ads, and your data is never sold'],
];

const ENDINGS = {
	signed_out: 'You have been signed out. Your entries are safe. Sign in with the same email to carry on.',
	signed_out_elsewhere:
		'This device was signed out from another one, and now holds only entries that had not synced. Sign in to bring your diary back.',
	account_deleted: 'Your account has been deleted, and your diary has been removed from this phone.',
};

function Introduction() {
	const { endedBy } = useSession();
	const isBoatBelow = useIsBoatBelow();
	const hasLargeText = useHasLargeText();
	return (
		<>
			<Seascape>
				<View className={isBoatBelow ? 'gap-1' : 'min-h-[170px] justify-center gap-1 pr-[130px]'}>
					{/* The name is a logo, and would break in two if it grew with her text size. */}
					<Text
						variant="strong"
						role="heading"
						aria-level={1}
						allowFontScaling={false}
						className="text-[40px] leading-[48px] tracking-[-0.6px]"
					>
						Evenkeel
					</Text>
					<Text variant="lead">A steadier way through menopause.</Text>
				</View>
			</Seascape>
			{endedBy ? (
				<Notice message={ENDINGS[endedBy]} />
			) : (
				<Card className="gap-2.5">
					{PROMISES.map(([icon, tone, promise]) => (
						<View key={icon} className="flex-row items-center gap-2.5">
							{!hasLargeText && <IconDisc name={icon} tone={tone} size={32} />}
							<Text className="flex-1">{promise}</Text>
						</View>
					))}
				</Card>
			)}
		</>
	);
}

export default function WelcomeScreen() {
	const { step, awaitCode, changeEmail } = useSignInStep();
	const request = useCodeRequest();
	if (!step) return null;

	const { email, isCodeSent } = step;
	if (isCodeSent) {
		return (
			<Screen key="code" glow edges={['top', 'bottom']} className="max-w-[480px] justify-center gap-7 p-6">
				<CodeForm email={email} firstReply={request.data ?? step.reply} onChangeEmail={changeEmail} />
			</Screen>
		);
	}
	return (
		<Screen sky edges={['bottom']}>
			<Introduction />
			<View className="gap-2">
				<EmailForm
					email={email}
					label="Email"
					hint="New here or coming back, a code signs you in. There is no password to remember."
					action="Email me a code"
					request={request}
					onSent={awaitCode}
				/>
				<PrivacyLink />
			</View>
		</Screen>
	);
}
