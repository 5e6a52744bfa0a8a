export function createMailAdapter(): object {
  return {};
}
