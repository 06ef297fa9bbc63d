import { useState } from 'react';
import { View } from 'react-native';
import { Renderer, useMarkdown } from 'react-native-marked';
import { createThemedStyles, fonts, radii, typography } from '../../theme';
import { Text } from '../ui';
import { MarkdownLink } from './MarkdownLink';
import { MarkdownList } from './MarkdownList';

/** Links go through MarkdownLink, and images are replaced by their text so that nothing is fetched. */
class ArticleRenderer extends Renderer {
  link(children, href, style) {
    return (
      <MarkdownLink key={this.getKey()} href={href} style={style}>
        {children}
      </MarkdownLink>
    );
  }

  heading(children, style) {
    return (
      <Text key={this.getKey()} role="heading" style={style}>
        {children}
      </Text>
    );
  }

  image(_uri, alternativeText) {
    return (
      <Text key={this.getKey()} variant="article">
        {alternativeText}
      </Text>
    );
  }

  linkImage(href, _uri, alternativeText) {
    return this.link(alternativeText, href);
  }

  list(isOrdered, items, _listStyle, _textStyle, startIndex) {
    return (
      <MarkdownList key={this.getKey()} items={items} startIndex={isOrdered ? startIndex : null} />
    );
  }
}

/** Renders Markdown as native text. HTML in `text` is shown as it is written and never runs. */
export function Markdown({ text }) {
  const styles = useStyles();
  const [renderer] = useState(() => new ArticleRenderer());
  return <View>{useMarkdown(text, { renderer, styles })}</View>;
}

// Each weight of the font is its own family, which Android drops if `fontWeight` asks for another.
const useStyles = createThemedStyles((colors) => {
  const text = { ...typography.article, color: colors.text, fontWeight: 'normal' };
  const heading = {
    ...text,
    ...typography.section,
    marginTop: 18,
    marginBottom: 4,
    paddingBottom: 0,
    borderBottomWidth: 0,
  };
  const subheading = { ...heading, ...typography.cardTitle };
  return {
    text,
    li: text,
    em: text,
    strikethrough: text,
    codeText: text,
    strong: { ...text, fontFamily: fonts.extraBold },
    link: { ...text, fontStyle: 'normal' },
    h1: heading,
    h2: heading,
    h3: subheading,
    h4: subheading,
    h5: subheading,
    h6: subheading,
    paragraph: { paddingVertical: 6 },
    blockquote: {
      marginVertical: 8,
      paddingLeft: 14,
      paddingRight: 14,
      paddingVertical: 6,
      borderLeftWidth: 0,
      borderRadius: radii.control,
      backgroundColor: colors.warningTint,
      opacity: 1,
    },
    code: { backgroundColor: colors.neutralTint },
    codespan: { ...text, fontStyle: 'normal', backgroundColor: colors.neutralTint },
    hr: { borderBottomColor: colors.border },
    table: { borderColor: colors.border },
  };
});
