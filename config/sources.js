/** The public pages that the "How it works" screen cites. */
export const SOURCES = [
  {
    title: 'Lumps',
    publisher: 'Health Service Executive (Ireland)',
    url: 'https://www2.hse.ie/conditions/lumps/',
  },
  {
    title: 'Skin Lesions',
    publisher: 'NHS Lothian',
    url: 'https://services.nhslothian.scot/dermatology/skin-cancer-sun-awareness-and-skin-surgery',
  },
  {
    title: 'What to look for: ABCDEs of melanoma',
    publisher: 'American Academy of Dermatology',
    url: 'https://www.aad.org/public/spot-skin-cancer/learn-about-skin-cancer/detect/what-to-look-for',
  },
  {
    title: 'Disparities in dermatology AI performance on a diverse, curated clinical image set',
    publisher: 'Science Advances, 2022',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC9374341',
  },
];
