export default async function stopTestBackends() {
  await Promise.all(globalThis.testBackends.map((backend) => backend.close()));
}
