export default function AskRoute() {
	return null;
}
