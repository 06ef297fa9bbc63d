import { insertRow, insertRows } from '../db.js';
import { fetchPage, sortNewestFirst, sortOldestFirst } from '../utils/paging.js';
import { filterBySearchWords, joinSearchWords } from './textFilter.js';

function selectChannels(connection) {
  return connection('channels').select(
    'id',
    'name',
    'kind',
    'language',
    'genre',
    'streamUrl',
    'pageUrl',
  );
}

export function listChannels(connection, { cursor, limit, ...filters }) {
  return fetchPage(
    selectChannels(connection).where(filters),
    { cursor, limit },
    sortOldestFirst('channels'),
  );
}

export function listAllChannels(connection, { q, ...paging }) {
  const query = selectChannels(connection).modify(filterBySearchWords, 'searchText', q);
  return fetchPage(query, paging, sortNewestFirst('channels'));
}

export function findChannel(connection, channelId) {
  return selectChannels(connection).where({ id: channelId }).first();
}

function convertToRow(channel) {
  return { ...channel, searchText: joinSearchWords(channel.name, channel.kind) };
}

export function insertChannel(connection, channel) {
  return insertRow(connection, 'channels', convertToRow(channel));
}

export function insertChannels(connection, channels) {
  return insertRows(connection, 'channels', channels.map(convertToRow));
}

export function updateChannel(connection, channelId, channel) {
  return connection('channels').where({ id: channelId }).update(convertToRow(channel));
}

export function deleteChannel(connection, channelId) {
  return connection('channels').where({ id: channelId }).delete();
}
