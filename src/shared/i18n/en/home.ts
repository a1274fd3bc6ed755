export const home = {
  site: 'Site',
  noSite: 'No site',
  settings: 'Settings',
  tabs: { Inspect: 'Inspect', Idlers: 'Idlers', Events: 'Events' },
  storingBundle: 'Saving {{count, number}} rollers for offline use',
  percent: '{{value, number(style: percent)}}',
  noSiteTitle: 'You are not assigned to a site yet.',
  noSiteMessage: 'Ask your site administrator to add you.',
};
