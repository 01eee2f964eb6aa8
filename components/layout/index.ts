export * from './DeadEnd';
export * from './LongList';
export * from './readableColumn';
export * from './Screen';
export * from './TopBar';
export * from './withRouteClass';
