const parameters = new URLSearchParams(window.location.search);

/** The phone's settings, from the page's query string, such as `?fontScale=3.1&camera=denied`. */
export const previewOptions = {
  apiUrl: parameters.get('apiUrl'),
  fontScale: Number(parameters.get('fontScale') ?? 1),
  isCameraDenied: parameters.get('camera') === 'denied',
  isLibraryDenied: parameters.get('library') === 'denied',
  link: parameters.get('link'),
};
