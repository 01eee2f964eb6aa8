export const exporting = {
  shareFailed: 'The file could not be saved. Free some space on this device and try again.',
};
