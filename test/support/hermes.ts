// Stand-ins for where Hermes differs from Node, written from its source. `jest.restoreAllMocks` removes them.

const NodeDateTimeFormat = Intl.DateTimeFormat;
const FIELDS = ['FullYear', 'Month', 'Date', 'Hours', 'Minutes'] as const;

/** Date's local methods go by one offset, as Hermes's go by the standard offset at launch, whatever the date. */
export function mockHermesDate(hoursAhead: number): void {
  const offset = hoursAhead * 3_600_000;
  const shifted = (date: Date) => new Date(date.getTime() + offset);
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-hoursAhead * 60);
  for (const field of FIELDS) {
    jest.spyOn(Date.prototype, `get${field}`).mockImplementation(function (this: Date) {
      return shifted(this)[`getUTC${field}`]();
    });
    jest.spyOn(Date.prototype, `set${field}`).mockImplementation(function (this: Date, ...parts: unknown[]) {
      return this.setTime(shifted(this)[`setUTC${field}`](...(parts as [number])) - offset);
    });
  }
}

/**
 * Intl's dates come in the locale's own calendar and digits, whatever is asked for. A formatter takes the `device`'s
 * settings as they are when it is made.
 */
export function mockHermesIntl(device: { locale?: string; timeZone?: string; hourCycle?: 'h23' } = {}): void {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale = device.locale, options = {}) => {
    const { calendar: _calendar, numberingSystem: _digits, ...heeded } = options;
    return new NodeDateTimeFormat(locale, { ...device, ...heeded });
  });
}
