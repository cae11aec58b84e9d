export const sendChat = (client, { id, message, summary, allowsWording }) =>
	client({
		method: 'POST',
		url: '/chat',
		params: { id, wording: allowsWording ? 'allowed' : undefined },
		data: { message, summary },
	});
