export default function DataSection() {
	return null;
}
