export const DEV_PORTS = {bundler: 8081};
