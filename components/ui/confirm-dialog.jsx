import { modalProps } from '@/components/ui/aria';
import { coverPage } from '@/components/ui/dialog-host';
import { PaletteView } from '@/components/ui/palette-scope';
import * as AlertDialog from '@rn-primitives/alert-dialog';
import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/button';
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

	if (!open) return null;
	return (
		<AlertDialog.Root open onOpenChange={(isOpen) => !isOpen && onCancel()} style={{ position: 'absolute' }}>
			<AlertDialog.Portal>
				<AlertDialog.Overlay style={StyleSheet.absoluteFill}>
					<KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/60">
						<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={backdrop}>
							<AlertDialog.Content {...modalProps}>
								<PaletteView>
									<View className="w-full max-w-[400px] gap-3 self-center rounded-xl bg-card p-5">
										<AlertDialog.Title asChild>
											<Text variant="title">{title}</Text>
										</AlertDialog.Title>
										<AlertDialog.Description asChild>
											<Text variant="muted">{message}</Text>
										</AlertDialog.Description>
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
										<AlertDialog.Cancel asChild>
											<Button variant="outline">Cancel</Button>
										</AlertDialog.Cancel>
									</View>
								</PaletteView>
							</AlertDialog.Content>
						</ScrollView>
					</KeyboardAvoidingView>
				</AlertDialog.Overlay>
			</AlertDialog.Portal>
		</AlertDialog.Root>
	);
}
