// Loaded into a server before its own code: from `FAST_CLOCK_FROM` on, `Date.now()` runs `FAST_CLOCK_RATE` times as fast.
const realNow = Date.now;
const from = Number(process.env.FAST_CLOCK_FROM);
const rate = Number(process.env.FAST_CLOCK_RATE);

Date.now = () => from + (realNow() - from) * rate;
