import { once } from 'node:events';
import { createServer } from 'node:http';

/** An SMS gateway on loopback. Set `answer` to a status, or to 'hang', to make it fail. */
export const startGateway = async () => {
  const gateway = {
    sent: [],
    attempts: 0,
    answer: 202,
    textsTo: (phone) => gateway.sent.filter(({ to }) => to === phone).map(({ text }) => text),
    codeFor: (phone) =>
      gateway
        .textsTo(phone)
        .map((text) => /\d{6}/.exec(text)?.[0])
        .findLast(Boolean),
  };
  const server = createServer((request, response) => {
    gateway.attempts += 1;
    if (gateway.answer === 'hang') return;
    const { searchParams } = new URL(request.url, 'http://gateway');
    if (gateway.answer < 300) {
      gateway.sent.push({ to: searchParams.get('to'), text: searchParams.get('text') });
    }
    response.writeHead(gateway.answer).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return Object.assign(gateway, {
    url: `http://127.0.0.1:${server.address().port}/send?to={to}&text={text}`,
    hangUp: () => server.closeAllConnections(),
    stop: () => server.close().closeAllConnections(),
  });
};
