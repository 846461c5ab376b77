module.exports = () => globalThis.stopBackendHost();
