import { insertNewPlaces } from '../../src/models/placeModel.js';

// Name, quarter, district, city, latitude and longitude. The positions are approximate.
const STREETS = [
  ['İstiklal Caddesi', 'Asmalı Mescit', 'Beyoğlu', 'istanbul', 41.0338, 28.9779],
  ['Sıraselviler Caddesi', 'Cihangir', 'Beyoğlu', 'istanbul', 41.0339, 28.9839],
  ['Akbıyık Caddesi', 'Sultanahmet', 'Fatih', 'istanbul', 41.0048, 28.9796],
  ['Divan Yolu Caddesi', 'Alemdar', 'Fatih', 'istanbul', 41.0083, 28.9745],
  ['Moda Caddesi', 'Caferağa', 'Kadıköy', 'istanbul', 40.9855, 29.0255],
  ['Bağdat Caddesi', 'Caddebostan', 'Kadıköy', 'istanbul', 40.9686, 29.0656],
  ['İcadiye Caddesi', 'Kuzguncuk', 'Üsküdar', 'istanbul', 41.0355, 29.0312],
  ['Barbaros Bulvarı', 'Cihannüma', 'Beşiktaş', 'istanbul', 41.0478, 29.0083],
  ['Işıklar Caddesi', 'Gençlik', 'Muratpaşa', 'antalya', 36.8801, 30.7101],
  ['Akdeniz Bulvarı', 'Liman', 'Konyaaltı', 'antalya', 36.8602, 30.6362],
  ['1482. Sokak', 'Alsancak', 'Konak', 'izmir', 38.4388, 27.1433],
  ['Kıbrıs Şehitleri Caddesi', 'Alsancak', 'Konak', 'izmir', 38.4366, 27.1431],
  ['Tunalı Hilmi Caddesi', 'Kavaklıdere', 'Çankaya', 'ankara', 39.9062, 32.8607],
  ['Defne Sokağı', 'Yalı', 'Bodrum', 'mugla', 37.0372, 27.4244],
  ['Müze Caddesi', 'Göreme', 'Merkez', 'nevsehir', 38.6436, 34.8326],
];

export async function createSamples(transaction) {
  const places = STREETS.map(([name, quarter, district, city, lat, lng]) => ({
    kind: 'street',
    name,
    quarter,
    district,
    city,
    lat,
    lng,
  }));
  await insertNewPlaces(transaction, places);
}
