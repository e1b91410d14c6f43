/**
 * Runs the `callable` function's handler in this process as `user`, or as a guest if `user` is null.
 * The Functions emulator serialises calls, so only in-process calls can race.
 */
export async function callHandler(
  callable,
  user,
  data = null,
  { ip = "203.0.113.1" } = {},
) {
  const auth = user
    ? { uid: user.id, token: { uid: user.id, email: user.email } }
    : undefined;
  return callable.run({
    auth,
    data,
    rawRequest: { ip, headers: { "x-forwarded-for": ip } },
  });
}
