import {useMemo, type ReactNode} from 'react';
import {Linking, Text as Span, View} from 'react-native';
import {markdown, type MarkdownToken} from '@domain/knowledge/markdown';
import {Inline, Stack, Text} from '@shared/components';
import {fonts, radius, space} from '@shared/constants';
import {themedStyles} from '@shared/theme/theme';

interface Branch {
  token: MarkdownToken;
  children: Branch[];
}

/** The parser gives a flat list in which tokens open and close. */
function treeOf(tokens: MarkdownToken[]): Branch[] {
  const root: Branch[] = [];
  const open = [root];
  for (const token of tokens) {
    if (token.nesting < 0) {
      open.pop();
      continue;
    }
    const branch = {token, children: treeOf(token.children ?? [])};
    open.at(-1)?.push(branch);
    if (token.nesting > 0) {
      open.push(branch.children);
    }
  }
  return root;
}

export function MarkdownView({body}: {body: string}) {
  const tree = useMemo(() => treeOf(markdown.parse(body, {})), [body]);
  return (
    <Stack>
      <Branches branches={tree} />
    </Stack>
  );
}

function Branches({branches}: {branches: Branch[]}) {
  return branches.map((branch, index) => <BranchView key={index} {...branch} />);
}

function BranchView({token, children}: Branch): ReactNode {
  const styles = useStyles();
  const inside = <Branches branches={children} />;
  switch (token.type) {
    case 'paragraph_open':
      return (
        <Text variant="input" selectable>
          {inside}
        </Text>
      );
    case 'heading_open':
      return (
        <Text
          variant={token.tag <= 'h2' ? 'header' : 'cardTitle'}
          role="heading"
          aria-level={2}
          style={styles.heading}>
          {inside}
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
                <Branches branches={item.children} />
              </Stack>
            </Inline>
          ))}
        </Stack>
      );
    case 'blockquote_open':
      return <Stack style={styles.quote}>{inside}</Stack>;
    case 'fence':
    case 'code_block':
      return (
        <Text selectable style={styles.codeBlock}>
          {token.content.trimEnd()}
        </Text>
      );
    case 'table_open':
      return <View>{inside}</View>;
    case 'tr_open':
      return (
        <Inline align="top" style={styles.tableRow}>
          {inside}
        </Inline>
      );
    case 'th_open':
    case 'td_open':
      return (
        <Text grow variant={token.tag === 'th' ? 'strong' : 'body'}>
          {inside}
        </Text>
      );
    case 'hr':
      return <View style={styles.rule} />;
    case 'link_open':
      return (
        <Span
          role="link"
          style={styles.link}
          onPress={() => Linking.openURL(String(token.attrGet('href')))}>
          {inside}
        </Span>
      );
    case 'strong_open':
    case 'em_open':
    case 's_open':
      return <Span style={styles[token.type]}>{inside}</Span>;
    case 'code_inline':
      return <Span style={styles.code}>{token.content}</Span>;
    case 'softbreak':
    case 'hardbreak':
      return '\n';
    case 'text':
      return token.content;
    default:
      return inside;
  }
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
  tableRow: {paddingVertical: space.sm, borderBottomWidth: 1, borderColor: palette.divider},
  rule: {height: 1, backgroundColor: palette.divider},
  link: {color: palette.primary, textDecorationLine: 'underline'},
  strong_open: {fontFamily: fonts.bold},
  em_open: {fontStyle: 'italic'},
  s_open: {textDecorationLine: 'line-through'},
}));
