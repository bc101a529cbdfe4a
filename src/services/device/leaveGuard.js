// Only a browser can leave the app by closing or reloading a page.
export const guardPageExit = () => () => {};
