export const DEV_PORTS = {
  bundler: 8081,
  relay: 8082,
  inbox: 8083,
  updateServer: 8084,
};
