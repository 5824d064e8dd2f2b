/** A phone activates every control from a keyboard by itself. */
export function pressOnSpace(_press: () => void): object {
  return {};
}
