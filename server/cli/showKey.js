/** Prints a new key: with `json` as the bare reply, for scripts. */
export const showKey = (reply, { json }, headline) => {
  if (json) return console.log(JSON.stringify(reply));
  console.log(`${headline}\n\n  SCHOOLBUS_KEY=${reply.apiKey}\n`);
  console.log('Keep it secret, and save it now: it cannot be shown again.');
};
