import { PaletteScope } from '@/components/ui/palette-scope';

/** Darkens whatever lies under it. `useIsCurtained` says when. */
export default function Curtain() {
	return <PaletteScope name="late" className="absolute inset-0 bg-background" />;
}
