// A phone's timers die with the app. Here, RTK Query's would fire up to a minute after a file's last test.
const startTimer = setTimeout;
let hasEnded = false;

globalThis.setTimeout = (callback, delay, ...values) =>
  startTimer(() => hasEnded || callback(...values), delay).unref();

afterAll(() => {
  hasEnded = true;
});
