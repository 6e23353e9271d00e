export const panesMessages = {
  'panes.hideList': 'Hide the list',
  'panes.showList': 'Show the list',
  'panes.noSelection.index.title': 'Choose a song',
  'panes.noSelection.index.message': 'Its sheet opens here, ready to transpose and play.',
  'panes.noSelection.setlists.title': 'Choose a setlist',
  'panes.noSelection.setlists.message': 'Its songs open here, in order and in their keys.',
  'panes.noSelection.bands.title': 'Choose a band',
  'panes.noSelection.bands.message': 'Its repertoire, setlists and members open here.',
  'panes.noSelection.settings.title': 'Choose a setting',
  'panes.noSelection.settings.message': 'Settings with a page of their own open here.',
};
