export const sendChat = (client, { id, message, summary }) =>
	client({ method: 'POST', url: '/chat', params: { id }, data: { message, summary } });
