/** Raise it with any change that an app of the version before would misread. */
export const PROTOCOL_VERSION = 1;

/** The server asks older apps to update. */
export const OLDEST_PROTOCOL_VERSION = 1;

export const PROTOCOL_HEADER = 'Rowlark-Protocol';

export const UPDATE_REQUIRED = { status: 426, code: 'updateRequired' } as const;
