export type DeviceSecurity = object;
