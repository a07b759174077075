// The emulator closes a socket after a WebChannel reply without announcing it. A phone's HTTP client repeats a
// request that meets a closed socket, but Node's fetch fails it, so these sockets must stay out of its pool.
const sendRequest = globalThis.fetch;

globalThis.fetch = (input, init) => {
  if (input instanceof Request && input.url.includes('/Listen/channel'))
    input.headers.set('connection', 'close');
  return sendRequest(input, init);
};
