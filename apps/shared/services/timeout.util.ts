/** Resolves to undefined if `promise` has not settled after `timeoutMs`. */
export async function waitAtMost<Value>(promise: Promise<Value>, timeoutMs: number) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<undefined>(resolve => {
    timer = setTimeout(() => resolve(undefined), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
