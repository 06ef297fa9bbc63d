import { insertRow, insertRows } from '../db.js';
import { getCity } from '../utils/areas.js';
import { fetchPage, sortNewestFirst, sortOldestFirst } from '../utils/paging.js';
import { filterBySearchWords, joinSearchWords } from './textFilter.js';

function selectProviders(connection, q) {
  return connection('utilityProviders').modify(filterBySearchWords, 'searchText', q);
}

/** `city` keeps its own providers and the nationwide ones, whose city is null. */
export function listProviders(connection, { city, q, ...paging }) {
  const query = selectProviders(connection, q);
  if (city) {
    query.where((condition) => condition.where({ city }).orWhereNull('city'));
  }
  return fetchPage(query, paging, sortOldestFirst('utilityProviders'));
}

export function listAllProviders(connection, { q, ...paging }) {
  return fetchPage(selectProviders(connection, q), paging, sortNewestFirst('utilityProviders'));
}

export function findProvider(connection, providerId) {
  return connection('utilityProviders').where({ id: providerId }).first();
}

function convertToRow(provider) {
  const city = provider.city && getCity(provider.city);
  return { ...provider, searchText: joinSearchWords(provider.name, city?.name, city?.nameRu) };
}

export function insertProvider(connection, provider) {
  return insertRow(connection, 'utilityProviders', convertToRow(provider));
}

export function insertProviders(connection, providers) {
  return insertRows(connection, 'utilityProviders', providers.map(convertToRow));
}

export function updateProvider(connection, providerId, provider) {
  return connection('utilityProviders').where({ id: providerId }).update(convertToRow(provider));
}

export function deleteProvider(connection, providerId) {
  return connection('utilityProviders').where({ id: providerId }).delete();
}
