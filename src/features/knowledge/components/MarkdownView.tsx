import {useMemo, type PropsWithChildren, type ReactNode} from 'react';
import {ScrollView, Text as Span, View} from 'react-native';
import {markdown, type MarkdownToken} from '@domain/knowledge/markdown';
import {Inline, Stack, Text} from '@shared/components';
import {fonts, radius, space} from '@shared/constants';
import {useOpenLink} from '@shared/hooks';
import {themedStyles} from '@shared/theme/theme';

interface TreeNode {
  token: MarkdownToken;
  children: TreeNode[];
}

/** The parser gives a flat list in which tokens open and close. */
function buildTree(tokens: MarkdownToken[]): TreeNode[] {
  const root: TreeNode[] = [];
  const open = [root];
  for (const token of tokens) {
    if (token.nesting < 0) {
      open.pop();
      continue;
    }
    const node = {token, children: buildTree(token.children ?? [])};
    open.at(-1)?.push(node);
    if (token.nesting > 0) {
      open.push(node.children);
    }
  }
  return root;
}

export function MarkdownView({body}: {body: string}) {
  const tree = useMemo(() => buildTree(markdown.parse(body, {})), [body]);
  return (
    <Stack>
      <NodeList nodes={tree} />
    </Stack>
  );
}

function NodeList({nodes}: {nodes: TreeNode[]}) {
  return nodes.map((node, index) => <NodeView key={index} {...node} />);
}

function NodeView({token, children}: TreeNode): ReactNode {
  const styles = useStyles();
  const content = <NodeList nodes={children} />;
  switch (token.type) {
    case 'paragraph_open':
      return (
        <Text variant="input" selectable>
          {content}
        </Text>
      );
    case 'heading_open':
      return (
        <Text
          variant={token.tag <= 'h2' ? 'header' : 'cardTitle'}
          role="heading"
          aria-level={2}
          style={styles.heading}>
          {content}
        </Text>
      );
    case 'bullet_list_open':
    case 'ordered_list_open':
      return (
        <Stack gap="xs">
          {children.map((item, index) => (
            <Inline key={index} align="top">
              <Text variant="input" color="secondary" style={styles.marker}>
                {token.tag === 'ol' ? `${Number(token.attrGet('start') ?? 1) + index}.` : '•'}
              </Text>
              <Stack grow gap="xs">
                <NodeList nodes={item.children} />
              </Stack>
            </Inline>
          ))}
        </Stack>
      );
    case 'blockquote_open':
      return <Stack style={styles.quote}>{content}</Stack>;
    case 'fence':
    case 'code_block':
      return (
        <Text selectable style={styles.codeBlock}>
          {token.content.trimEnd()}
        </Text>
      );
    case 'table_open':
      return <Table sections={children} />;
    case 'tr_open':
      return (
        <Inline align="top" style={styles.tableRow}>
          {content}
        </Inline>
      );
    case 'th_open':
    case 'td_open':
      return (
        <Stack grow>
          <Text variant={token.tag === 'th' ? 'strong' : 'body'}>{content}</Text>
        </Stack>
      );
    case 'hr':
      return <View style={styles.rule} />;
    case 'link_open':
      return <Link url={String(token.attrGet('href'))}>{content}</Link>;
    case 'strong_open':
    case 'em_open':
    case 's_open':
      return <Span style={styles[token.type]}>{content}</Span>;
    case 'code_inline':
      return <Span style={styles.code}>{token.content}</Span>;
    case 'softbreak':
    case 'hardbreak':
      return '\n';
    case 'text':
      return token.content;
    default:
      return content;
  }
}

const minColumnWidth = 96;

/** Has columns of equal width, and scrolls sideways when they do not fit. */
function Table({sections}: {sections: TreeNode[]}) {
  const styles = useStyles();
  const headerRow = sections[0]?.children[0];
  const width = (headerRow?.children.length ?? 1) * minColumnWidth;
  return (
    <ScrollView horizontal focusable contentContainerStyle={styles.table}>
      <View style={[styles.table, {width}]}>
        <NodeList nodes={sections} />
      </View>
    </ScrollView>
  );
}

function Link({url, children}: PropsWithChildren<{url: string}>) {
  const styles = useStyles();
  const openLink = useOpenLink();
  return (
    <Span role="link" style={styles.link} onPress={() => openLink(url)}>
      {children}
    </Span>
  );
}

const useStyles = themedStyles(palette => ({
  heading: {marginTop: space.xs},
  marker: {minWidth: space.lg, flexShrink: 0},
  quote: {
    padding: space.md,
    borderLeftWidth: 3,
    borderColor: palette.primary,
    backgroundColor: palette.primaryTint,
  },
  codeBlock: {padding: space.md, borderRadius: radius.field, backgroundColor: palette.page},
  code: {backgroundColor: palette.page},
  table: {flexGrow: 1},
  tableRow: {paddingVertical: space.sm, borderBottomWidth: 1, borderColor: palette.divider},
  rule: {height: 1, backgroundColor: palette.divider},
  link: {color: palette.primary, textDecorationLine: 'underline'},
  strong_open: {fontFamily: fonts.bold},
  em_open: {fontStyle: 'italic'},
  s_open: {textDecorationLine: 'line-through'},
}));
