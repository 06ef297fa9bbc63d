// The API uses lira. The database and all arithmetic use integer kuruş.
const KURUS_PER_LIRA = 100;

export function convertToKurus(lira) {
  return lira == null ? null : Math.round(lira * KURUS_PER_LIRA);
}

export function convertToLira(kurus) {
  return kurus == null ? null : Number(kurus) / KURUS_PER_LIRA;
}
