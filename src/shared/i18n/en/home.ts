export const home = {
  site: 'Site',
  noSite: 'No site',
  settings: 'Settings',
  tabs: { Inspect: 'Inspect', Events: 'Events' },
  noSiteTitle: 'You are not assigned to a site yet.',
  noSiteMessage: 'Ask your site administrator to add you.',
};
