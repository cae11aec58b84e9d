export default function SavedNotes() {
	return null;
}
