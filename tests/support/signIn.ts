export const askForCode = (world, contact, headers?) =>
  world.anonymous.call('POST', '/auth/code', { contact }, headers);

export const answerCode = (world, contact, code) =>
  world.anonymous.call('POST', '/auth/verify', { contact, code });

/** Signs in with the code that the server printed, and gives `{token, user}`. */
export async function signIn(world, contact) {
  await world.anonymous.post('/auth/code', { contact });
  return world.anonymous.post('/auth/verify', { contact, code: world.lastCode() });
}
