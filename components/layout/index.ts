export * from './DeadEnd';
export * from './ListCell';
export * from './readableColumn';
export * from './Screen';
export * from './TopBar';
export * from './withRouteClass';
