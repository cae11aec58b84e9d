import { STRENGTHS } from '@evenkeel/core/patterns/sentences';
import { subjectToneOf } from '@/components/patterns/findingTone';
import { openFinding } from '@/components/patterns/openFinding';
import { subjectOfLine } from '@/components/patterns/PeriodCard';
import { STRENGTH_ICONS } from '@/components/patterns/StrengthLabel';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { Banner } from '@/components/ui/tile';
import { inkOf } from '@/lib/theme';

/** The one thing that a window opens with: a steady `finding`, or else a `line` about the period itself. */
export default function Headline({ finding, line }) {
	if (!finding) return <Banner {...subjectOfLine(line)} label="Lately" title={line.text} />;
	const tone = subjectToneOf(finding);
	return (
		<Pressable role="button" onPress={() => openFinding(finding)} className="active:opacity-70">
			<Banner
				tone={tone}
				icon={STRENGTH_ICONS.steady}
				label={STRENGTHS.steady}
				title={finding.sentence}
				detail={finding.caution ? `${finding.detail}. ${finding.caution}` : finding.detail}
			>
				<View className="flex-row items-center gap-0.5">
					<Text variant="strong" tone={tone} className="shrink">
						Take a look
					</Text>
					<Icon name="chevron-right" size={18} color={inkOf(tone)} />
				</View>
			</Banner>
		</Pressable>
	);
}
