export default {
  channels: {
    urgent: 'Missing drop-off',
    rides: 'Ride alerts',
    dispatch: 'Messages from dispatch',
    quiet: 'Silent updates',
  },
  reply: 'Message from dispatch',
  messageNotSent: 'Your message to dispatch was not sent. Open Dispatch to see it.',
  unlockPrompt: 'Unlock School Bus',
};
