export * from './DeadEnd';
export * from './LongList';
export * from './readableColumn';
export * from './Screen';
export * from './Sheet';
export * from './TopBar';
export * from './withRouteClass';
