export default function PatternsRoute() {
	return null;
}
