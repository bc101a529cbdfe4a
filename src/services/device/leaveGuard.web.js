// Makes the browser ask before it closes or reloads a page with unsaved changes.
export function guardPageExit() {
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
