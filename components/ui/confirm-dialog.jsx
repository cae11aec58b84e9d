import { modalProps } from '@/components/ui/aria';
import { coverPage } from '@/components/ui/dialog-host';
import { PaletteView } from '@/components/ui/palette-scope';
// By name, so that the library runs only once a dialog opens.
import { Cancel, Content, Description, Overlay, Portal, Root, Title } from '@rn-primitives/alert-dialog';
import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/button';
import { KeyboardAvoidingView, View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';

const MARGIN = 20;

/** Asks before something that cannot be undone. It stays open until its owner sets `open` to false. */
export function ConfirmDialog({
	open,
	title,
	message,
	confirmLabel,
	onConfirm,
	onCancel,
	canConfirm = true,
	busy,
	children,
}) {
	const { top, bottom } = useSafeAreaInsets();
	const backdrop = {
		flexGrow: 1,
		justifyContent: 'center',
		paddingHorizontal: MARGIN,
		paddingTop: top + MARGIN,
		paddingBottom: bottom + MARGIN,
	};

	useEffect(() => {
		if (!open) return undefined;
		// Otherwise she would go on typing into the form behind it.
		Keyboard.dismiss();
		return coverPage();
	}, [open]);

	// In a browser, the library gives the focus back only to a trigger of its own.
	const opener = useRef(null);
	const focusProps = {
		onOpenAutoFocus: ({ target }) => (opener.current = target.ownerDocument.activeElement),
		onCloseAutoFocus: () => opener.current?.focus({ preventScroll: true }),
	};

	if (!open) return null;
	return (
		<Root open onOpenChange={(isOpen) => !isOpen && onCancel()} style={{ position: 'absolute' }}>
			<Portal>
				<Overlay style={StyleSheet.absoluteFill}>
					<KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/60">
						<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={backdrop}>
							<Content {...modalProps} {...focusProps}>
								<PaletteView>
									<View className="w-full max-w-[400px] gap-3 self-center rounded-xl bg-card p-5">
										<Title asChild>
											<Text variant="title">{title}</Text>
										</Title>
										<Description asChild>
											<Text variant="muted">{message}</Text>
										</Description>
										{children}
										<Button
											variant="destructive"
											className="mt-2"
											busy={busy}
											disabled={!canConfirm}
											onPress={onConfirm}
										>
											{confirmLabel}
										</Button>
										<Cancel asChild>
											<Button variant="outline">Cancel</Button>
										</Cancel>
									</View>
								</PaletteView>
							</Content>
						</ScrollView>
					</KeyboardAvoidingView>
				</Overlay>
			</Portal>
		</Root>
	);
}
