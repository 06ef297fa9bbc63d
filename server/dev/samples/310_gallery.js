import { insertPhoto } from '../../src/models/galleryModel.js';
import { addToNow } from '../../src/utils/turkeyTime.js';
import { createSamplePhoto, findListingByName, findSampleUser } from './support.js';

// Author, image, listing, caption and status.
const PHOTOS = [
  ['lukas', 'trabzon', 'Sümela Manastırı', 'The mist lifted for five minutes'],
  ['sofia', 'izmir', 'İzmir Saat Kulesi', 'Konak Square before the crowds'],
  ['omar', 'mount-nemrut', 'Nemrut Dağı', 'Worth the climb in the dark'],
  ['maria', 'denizli', 'Pamukkale Travertenleri', 'Barefoot on the terraces'],
  ['deniz', 'galata-tower', 'Galata Kulesi', 'My walk to work'],
  ['kemal', 'duden-waterfalls', 'Aşağı Düden Şelalesi', 'Best seen from a boat'],
  ['member', 'nevsehir', 'Göreme Açık Hava Müzesi', 'Balloons over Göreme'],
  ['james', 'maidens-tower', 'Kız Kulesi', 'Evening tea on the Salacak steps'],
  ['member', 'ortakoy-mosque', 'Ortaköy Camii', 'Sunday in Ortaköy', 'pending'],
  ['omar', 'basilica-cistern', 'Yerebatan Sarnıcı', 'Under the city', 'pending'],
];

export async function createSamples(transaction) {
  for (const [
    index,
    [login, imageName, listingName, caption, status = 'approved'],
  ] of PHOTOS.entries()) {
    const { id: userId } = await findSampleUser(transaction, login);
    const { id: listingId, city } = await findListingByName(transaction, listingName);
    const mediaId = await createSamplePhoto(transaction, userId, imageName);
    const createdAt = addToNow(-7 * (PHOTOS.length - index), 'hour');
    await insertPhoto(transaction, {
      userId,
      mediaId,
      listingId,
      city,
      caption,
      status,
      createdAt,
    });
  }
}
