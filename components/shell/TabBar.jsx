import { Platform } from 'react-native';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { TABS } from '@/constants/navigation';
import { useTabOpening } from '@/hooks/useTabOpening';
import { cn } from '@/lib/cn';

// iOS has no trait for a tab, so its name says what it is.
const roleOf = (title, place) =>
	Platform.OS === 'ios'
		? { role: 'button', 'aria-label': `${title}, tab, ${place + 1} of ${TABS.length}` }
		: { role: 'tab', 'aria-label': title };

export default function TabBar({ state, navigation, insets }) {
	const openTab = useTabOpening(state, navigation);
	return (
		<View className="border-t border-border bg-background" style={{ paddingBottom: insets.bottom }}>
			<View role="tablist" className="w-full max-w-column flex-row self-center px-1">
				{TABS.map(({ name, title, icon }, place) => {
					const selected = state.routes[state.index].name === name;
					return (
						<Pressable
							key={name}
							repeatable
							aria-selected={selected}
							accessibilityShowsLargeContentViewer
							accessibilityLargeContentTitle={title}
							onPress={() => openTab(name)}
							className="flex-1 items-center py-1.5 active:opacity-60"
							{...roleOf(title, place)}
						>
							<View
								className={cn(
									'h-[30px] w-[54px] items-center justify-center rounded-full',
									selected ? 'bg-accent' : 'bg-background',
								)}
							>
								<Icon name={icon} size={22} color={selected ? 'primary' : 'muted-foreground'} />
							</View>
							<Text
								variant="caption"
								maxFontSizeMultiplier={1}
								className={cn('text-[13px] leading-[18px]', selected && 'font-strong text-primary')}
							>
								{title}
							</Text>
						</Pressable>
					);
				})}
			</View>
		</View>
	);
}
