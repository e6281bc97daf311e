module.exports = () => globalThis.phoneServer.disconnect();
