import { PortalHost } from '@rn-primitives/portal';
import { create } from 'zustand';
import { behindModalProps } from '@/components/ui/aria';
import { View } from '@/components/ui/elements';

// This is apart from confirm-dialog, so that a launch does not load the dialog's library.
const useOpenDialogs = create(() => 0);

/** Tells the host that a dialog has opened, and returns the function that says it has closed. */
export function coverPage() {
	useOpenDialogs.setState((count) => count + 1);
	return () => useOpenDialogs.setState((count) => count - 1);
}

/** Draws dialogs above its children, and keeps a screen reader out of the children while one is open. */
export function DialogHost({ children }) {
	const isCovered = useOpenDialogs((count) => count > 0);
	return (
		<>
			<View className="flex-1" collapsable={false} {...behindModalProps(isCovered)}>
				{children}
			</View>
			<PortalHost />
		</>
	);
}
