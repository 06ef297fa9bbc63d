import fs from 'node:fs';
import path from 'node:path';
import Ionicons from '@expo/vector-icons/Ionicons';
import { getStateFromPath } from '@react-navigation/native';
import { ARTWORK } from '../../src/constants/artwork';
import { ARTICLE_TOPICS } from '../../src/constants/guide';
import { linking } from '../../src/navigation/linking';
import { parseLink } from '../../src/utils/links';

const ARTICLE_DIRECTORY = 'server/seeds/data/articles';

const markdown = fs
  .readdirSync(ARTICLE_DIRECTORY, { recursive: true })
  .filter((fileName) => fileName.endsWith('.md'))
  .map((fileName) => fs.readFileSync(path.join(ARTICLE_DIRECTORY, fileName), 'utf8'))
  .join('\n');

describe('seeded articles', () => {
  it.each([
    ['link', /\]\(([^)]+)\)/g, parseLink],
    [
      'screen',
      /\]\(turkuaz:\/\/([^)]+)\)/g,
      (appPath) => getStateFromPath(appPath, linking.config),
    ],
    ['icon', /^icon: (.+)$/gm, (name) => Ionicons.glyphMap[name]],
    ['artwork', /^artwork: (.+)$/gm, (name) => ARTWORK[name]],
    ['topic', /^topic: (.+)$/gm, (name) => ARTICLE_TOPICS[name]],
  ])('names no %s that the app cannot show', (_kind, pattern, resolveValue) => {
    const values = [...markdown.matchAll(pattern)].map((match) => match[1]);

    expect(values).not.toHaveLength(0);
    expect(values.filter((value) => !resolveValue(value))).toEqual([]);
  });
});
