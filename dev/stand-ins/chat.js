/** Keeps each body that /chat receives, exactly as it arrived. */
export function chatStandIn() {
	const chatLog = [];
	return { services: { onChatRequest: (body) => chatLog.push(body) }, controls: { chatLog } };
}
