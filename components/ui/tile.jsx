import { TileArt } from '@/components/ui/art/tile-art';
import { ToneLabel } from '@/components/ui/badge';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { inkOf, useHasLargeText, useTone } from '@/lib/theme';

/** Tiles two to a line. With large text, each takes the whole line. */
export function TileRow({ children }) {
	return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

const widthClasses = (isWide) => (isWide ? 'w-full' : 'grow basis-[40%]');

/** A way into a feature, with its live `status` and `detail` over a drawing. */
export function HubTile({ title, status, detail, tone = 'primary', art, wide = false, onPress, children }) {
	const hasLargeText = useHasLargeText();
	const { tint } = useTone(tone);
	const roomForArt = wide ? 'min-h-32 pb-8' : 'min-h-40 pb-[72px] pr-2';
	return (
		<Pressable
			role="button"
			onPress={onPress}
			style={{ backgroundColor: tint }}
			className={cn(
				'overflow-hidden rounded-xl px-4 pt-3.5 active:opacity-70',
				widthClasses(wide || hasLargeText),
				hasLargeText ? 'pb-9' : roomForArt,
			)}
		>
			<TileArt name={hasLargeText ? null : art} tone={tone} isSmall={!wide} />
			<View className={wide && !hasLargeText ? 'pr-24' : 'pr-0'}>
				<View className="flex-row items-center gap-0.5">
					<Text variant={wide ? 'headline' : 'strong'} className="shrink">
						{title}
					</Text>
					{wide && <Icon name="chevron-right" size={22} color={inkOf(tone)} />}
				</View>
				{status ? (
					<Text variant="strong" tone={tone}>
						{status}
					</Text>
				) : null}
				{detail ? <Text>{detail}</Text> : null}
			</View>
			{children}
		</Pressable>
	);
}

/** The tinted head of a card or a page, which says the main thing in a sentence. */
export function Banner({ tone = 'primary', art = 'boat', icon, label, title, detail, className, children }) {
	const hasLargeText = useHasLargeText();
	const { tint } = useTone(tone);
	return (
		<View
			className={cn('gap-1 overflow-hidden rounded-xl px-4 pb-9 pt-3.5', className)}
			style={{ backgroundColor: tint }}
		>
			<TileArt name={hasLargeText ? null : art} tone={tone} isSmall />
			{label ? (
				<ToneLabel icon={icon} tone={tone}>
					{label}
				</ToneLabel>
			) : null}
			<Text variant="headline" role="heading" aria-level={2}>
				{title}
			</Text>
			<View className={hasLargeText ? 'gap-1' : 'min-h-8 gap-1 pr-20'}>
				{detail ? <Text>{detail}</Text> : null}
				{children}
			</View>
		</View>
	);
}

/** A figure or two under a coloured label. */
export function FactTile({ icon, tone, title, children }) {
	return (
		<View className={cn('gap-1 rounded-xl bg-card px-3.5 py-3', widthClasses(useHasLargeText()))}>
			<ToneLabel icon={icon} tone={tone}>
				{title}
			</ToneLabel>
			{children}
		</View>
	);
}
