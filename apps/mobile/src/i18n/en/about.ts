export const aboutMessages = {
  'about.section': 'About',
  'about.support': 'Contact support',
  'about.support.copied': 'No mail app found. The address was copied.',
  'about.privacyPolicy': 'Privacy policy',
  'about.privacyPolicy.title': 'Privacy policy',
  'about.licenses': 'Open-source licenses',
  'about.licenses.title': 'Licenses',
  'about.licenses.intro': 'This app is built with these open-source libraries and fonts.',
};
