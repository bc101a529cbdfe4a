// A phone runs one copy of the app, so nothing else writes to its storage.
export const exclusively = (_key, task) => task();

export const watchOtherTabs = () => () => {};
