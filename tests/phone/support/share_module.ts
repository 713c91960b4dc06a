// The native half of expo-share-intent, as its Swift and Kotlin source behaves.
const listeners = new Set();

export const shareModule = {
  /** iOS keeps it until it is cleared. Android hands it over once. */
  held: null,
  addListener: (_event, listener) => listeners.add(listener),
  emit: (value) => listeners.forEach((listener) => listener({ value })),
  getShareIntent: jest.fn(async (url) => {
    await null;
    const value = shareModule.held;
    if (url === "") shareModule.held = null;
    if (value) shareModule.emit(value);
  }),
  clearShareIntent: jest.fn(() => (shareModule.held = null)),
};
