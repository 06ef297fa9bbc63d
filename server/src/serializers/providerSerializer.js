import { pick } from 'lodash-es';

const E_DEVLET_URL = 'https://www.turkiye.gov.tr';

/** A provider whose own address is unconfirmed is reached through the state portal. */
function getLink({ paymentUrl, websiteUrl }) {
  if (paymentUrl) {
    return { linkType: 'payment', url: paymentUrl };
  }
  return websiteUrl
    ? { linkType: 'website', url: websiteUrl }
    : { linkType: 'eDevlet', url: E_DEVLET_URL };
}

export function serializeProvider(row, language) {
  return {
    id: row.id,
    city: row.city,
    utility: row.utility,
    name: row.name,
    serviceArea: { tr: row.serviceAreaTr, ru: row.serviceAreaRu }[language] ?? row.serviceArea,
    ...getLink(row),
  };
}

export function serializeProviderFields(row) {
  return pick(row, [
    'city',
    'utility',
    'name',
    'serviceArea',
    'serviceAreaTr',
    'serviceAreaRu',
    'websiteUrl',
    'paymentUrl',
  ]);
}
