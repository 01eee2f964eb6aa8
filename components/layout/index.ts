export * from './DeadEnd';
export * from './Screen';
export * from './TopBar';
export * from './withRouteClass';
