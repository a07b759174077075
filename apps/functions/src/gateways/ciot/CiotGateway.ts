export type CiotGateway = object;
