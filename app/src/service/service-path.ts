/** A service's address, which is the same in the app and on the server. */
export const servicePath = (serviceId: string) => `/service/${encodeURIComponent(serviceId)}` as const;
