export const APP_URL_PREFIX = 'turkuaz://';

export const DATA_CREDITS = [
  {
    name: '© OpenStreetMap contributors',
    usage: 'places',
    licence: 'ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { name: 'Wikidata', usage: 'landmarks', licence: 'CC0', url: 'https://www.wikidata.org' },
  { name: 'GeoNames', usage: 'towns', licence: 'CC BY 4.0', url: 'https://www.geonames.org' },
  {
    name: 'Countries States Cities Database',
    usage: 'districts',
    licence: 'ODbL',
    url: 'https://github.com/dr5hn/countries-states-cities-database',
  },
  { name: 'OurAirports', usage: 'airports', url: 'https://ourairports.com/data/' },
];
