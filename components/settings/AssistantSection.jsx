export default function AssistantSection() {
	return null;
}
