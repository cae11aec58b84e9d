import { useCodeRequest, useSignInStep } from '@/hooks/auth/useSignIn';
import { Image, View } from 'react-native';
import CodeForm from '@/components/auth/CodeForm';
import EmailForm from '@/components/auth/EmailForm';
import PrivacyLink from '@/components/privacy/PrivacyLink';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useSession } from '@/hooks/account/useSession';

const PROMISES = [
	['clock', 'Check in for ten seconds a day'],
	['link-2', 'See what goes with what, in plain words'],
	['file-text', 'Take one clear page to your doctor'],
	['lock', 'No ads, and your data is never sold'],
];

const ENDINGS = {
	signed_out: 'You have been signed out. Your entries are safe. Sign in with the same email to carry on.',
	signed_out_elsewhere:
		'This device was signed out from another one, and your diary has been removed from it. Sign in to bring it back.',
	account_deleted: 'Your account has been deleted, and your diary has been removed from this phone.',
};

function Introduction() {
	const { endedBy } = useSession();
	return (
		<>
			<View className="gap-2">
				<Image
					source={require('@/assets/images/logo.png')}
					alt=""
					style={{ width: 72, height: 72, marginBottom: 8 }}
				/>
				{/* The name is a logo, and would break in two if it grew with her text size. */}
				<Text
					variant="strong"
					role="heading"
					aria-level={1}
					allowFontScaling={false}
					className="text-[36px] leading-[44px]"
				>
					Evenkeel
				</Text>
				<Text variant="lead">A steadier way through menopause.</Text>
			</View>
			{endedBy ? (
				<Notice message={ENDINGS[endedBy]} />
			) : (
				<View className="gap-3">
					{PROMISES.map(([icon, promise]) => (
						<View key={icon} className="flex-row items-center gap-3">
							<Icon name={icon} />
							<Text className="flex-1">{promise}</Text>
						</View>
					))}
				</View>
			)}
		</>
	);
}

export default function WelcomeScreen() {
	const { step, awaitCode, changeEmail } = useSignInStep();
	const request = useCodeRequest();
	if (!step) return null;

	const { email, isCodeSent } = step;
	return (
		<Screen glow edges={['top', 'bottom']} className="max-w-[480px] justify-center gap-7 p-6">
			{isCodeSent ? (
				<CodeForm email={email} onChangeEmail={changeEmail} />
			) : (
				<>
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
				</>
			)}
		</Screen>
	);
}
