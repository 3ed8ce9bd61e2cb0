import { setTimeout as pause } from 'node:timers/promises';

import { httpClient, openSocket } from '../../support/clients.js';

/**
 * A phone that keeps every numbered frame it is given, in the order given, and drops none: so a
 * frame that the server doubles, skips or reorders on one socket shows. After a break it connects
 * to the next node and fetches what it missed.
 */
export const startPhone = async ({ nodes, world, phones }, name, firstNode = 0) => {
  const { token } = await world.signIn(name);
  const frames = [];
  let isOn = true;
  let socket;

  const catchUp = async (url, through) => {
    while (frames.length < through) {
      const { body } = await httpClient(url, token).get(`/me/sync?after=${frames.length}`);
      frames.push(...body.frames.filter(({ seq }) => seq <= through));
    }
  };
  const follow = async (url) => {
    socket = await openSocket(url, token);
    await catchUp(url, socket.of('heartbeat')[0].seq);
    const take = () => frames.push(...socket.frames.splice(0).filter(({ seq }) => seq));
    take();
    socket.webSocket.on('message', take);
  };
  const stayConnected = async () => {
    for (let turn = firstNode + 1; isOn; turn += 1) {
      await socket.closed;
      await pause(50);
      await follow(nodes[turn % nodes.length].url).catch(() => socket.webSocket.terminate());
    }
  };

  await follow(nodes[firstNode].url);
  stayConnected();
  const phone = {
    name,
    token,
    frames,
    of: (kind) => frames.filter((frame) => frame.kind === kind).map(({ data }) => data),
    switchOff: () => {
      isOn = false;
      socket.webSocket.terminate();
    },
  };
  phones.push(phone);
  return phone;
};
