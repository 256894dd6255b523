/** Downloads a JSON file. */
export async function saveJsonFile(name, json) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download leaves no copy with the app. */
export function forgetSavedFile() {}
