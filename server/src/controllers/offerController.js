import { serializeOffer } from '../serializers/businessSerializer.js';
import * as offerService from '../services/offerService.js';

function getOfferKey({ params }) {
  return { listingId: params.id, offerId: params.offerId };
}

export async function listOffers({ user, params, query }, response) {
  const offers = await offerService.listOffers({ ...query, listingId: params.id, viewer: user });
  response.json({ items: offers.map(serializeOffer) });
}

export async function createOffer({ user, params, body }, response) {
  const id = await offerService.createOffer({ userId: user.id, listingId: params.id, input: body });
  response.status(201).json({ id });
}

export async function updateOffer(request, response) {
  await offerService.updateOffer({
    ...getOfferKey(request),
    userId: request.user.id,
    input: request.body,
  });
  response.status(204).end();
}

export async function deleteOffer(request, response) {
  await offerService.deleteOffer(getOfferKey(request));
  response.status(204).end();
}

export async function getOfferCalendar(request, response) {
  response.json(await offerService.getOfferCalendar(getOfferKey(request)));
}

export async function setBlockedDates(request, response) {
  await offerService.setBlockedDates({ ...getOfferKey(request), ...request.body });
  response.status(204).end();
}
