export default {
  code: '{{code}} is your school bus sign-in code. It works for 10 minutes. Never share it.',
  turnedOn:
    'School bus text alerts are on. They are for information, can be late or missing, and times are estimates. This is not an emergency service. {{emergency}} Reply STOP to end them.',
  lapsed:
    'School bus text alerts have ended, as the app was not opened for 30 days. Sign in to turn them on again.',
  reply: '{{provider}} dispatch sent you a message. Open the school bus app to read it.',
  notRead: 'Nobody reads replies to this number. {{emergency}} Reply STOP to end text alerts.',
  callNumber: 'In an emergency, call {{number}}.',
  callLocal: 'In an emergency, call your local emergency number.',
};
