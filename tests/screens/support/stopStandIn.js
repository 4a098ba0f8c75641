module.exports = async () => globalThis.standIn.stdin.end();
